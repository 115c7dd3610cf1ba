import type { ReactElement } from 'react';
import { useOnboarding } from '../../hooks/account/useOnboarding';
import { describeFailure } from '../../utils/failures';
import { ProfileFields } from '../components/account/ProfileFields';
import { RoleChoice } from '../components/account/RoleChoice';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { ScreenFrame } from '../components/common/ScreenFrame';

export default function OnboardingScreen(): ReactElement {
  const { form, phoneProblem, error, signOut } = useOnboarding();
  return (
    <ScreenFrame
      scroll
      title='About you'
      actions={
        <Button compact variant='plain' label='Sign out' onPress={signOut} />
      }
      footer={
        <>
          {!!error && <Notice tone='danger' message={describeFailure(error)} />}
          <Button
            label='Continue'
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ProfileFields form={form} phoneProblem={phoneProblem} />
      <RoleChoice
        role={form.values.role}
        onChange={form.handleChange('role')}
      />
      <AppText variant='detail' color='secondary'>
        You can change any of this later in Settings.
      </AppText>
    </ScreenFrame>
  );
}
