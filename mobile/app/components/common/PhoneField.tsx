import type { ReactElement } from 'react';
import { maskPhone } from '../../../utils/maskPhone';
import { TextField, type TextFieldProps } from './TextField';

/** `value` may be E.164. There is no `maxLength`: it would cut off autofill. */
export function PhoneField({
  value,
  onChangeText,
  ...rest
}: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode='tel'
      autoComplete='tel'
      {...rest}
      value={maskPhone(value)}
      onChangeText={typed => onChangeText?.(maskPhone(typed))}
    />
  );
}
