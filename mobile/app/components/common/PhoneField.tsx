import { splitExtension } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import { isEditInMiddle, maskPhone } from '../../../utils/maskPhone';
import { TextField, type TextFieldProps } from './TextField';

interface PhoneFieldProps extends TextFieldProps {
  keepsExtension?: boolean;
}

/** `value` may be E.164. There is no `maxLength`: it would cut off autofill. */
export function PhoneField({
  value,
  onChangeText,
  onBlur,
  keepsExtension,
  hint,
  ...rest
}: PhoneFieldProps): ReactElement {
  // Formatting throws the caret to the end, so a correction stays as typed.
  const [correction, setCorrection] = useState<string>();
  const shown = value === correction ? value : maskPhone(value);
  const dropsExtension = !keepsExtension && splitExtension(value).extension;
  return (
    <TextField
      inputMode='tel'
      autoComplete='tel'
      {...rest}
      hint={
        dropsExtension ? 'This number is saved without its extension.' : hint
      }
      value={shown}
      onChangeText={typed => {
        const isCorrection = isEditInMiddle(shown, typed);
        setCorrection(isCorrection ? typed : undefined);
        onChangeText?.(isCorrection ? typed : maskPhone(typed));
      }}
      onBlur={event => {
        setCorrection(undefined);
        onBlur?.(event);
      }}
    />
  );
}
