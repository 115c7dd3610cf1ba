import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { ProfileForm } from '../../../hooks/account/useProfileForm';
import { PhoneField } from '../common/PhoneField';
import { TextField } from '../common/TextField';

export function ProfileFields({
  form,
  phoneProblem,
}: Omit<ProfileForm, 'error'>): ReactElement {
  const phoneInput = useRef<TextInput>(null);
  // Errors wait for a submit: one that came on blur would move the next target.
  const errors = form.submitCount > 0 ? form.errors : {};
  return (
    <>
      <TextField
        label='Your name'
        autoComplete='name'
        autoCapitalize='words'
        returnKeyType='next'
        submitBehavior='submit'
        onSubmitEditing={() => phoneInput.current?.focus()}
        value={form.values.displayName}
        onChangeText={form.handleChange('displayName')}
        error={errors.displayName}
      />
      <PhoneField
        ref={phoneInput}
        label='Phone number'
        hint='US numbers only. A business sees it once you write to them, and no one else does.'
        returnKeyType='done'
        value={form.values.phone}
        onChangeText={form.handleChange('phone')}
        error={phoneProblem}
      />
    </>
  );
}
