import type { CompanyPreview } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { useOnboarding } from '../../hooks/account/useOnboarding';
import { describeFailure } from '../../utils/failures';
import { MailNote } from '../components/account/MailNote';
import { ProfileFields } from '../components/account/ProfileFields';
import { RoleChoice } from '../components/account/RoleChoice';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { ScreenFrame } from '../components/common/ScreenFrame';

export default function OnboardingScreen({
  company,
}: {
  /** The one whose link is waiting. */
  company: CompanyPreview | null | undefined;
}): ReactElement {
  const { form, phoneProblem, error, signOut } = useOnboarding();
  return (
    <ScreenFrame
      scroll
      title='About you'
      onSubmit={form.submitForm}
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
      {company?.accepting && (
        <Notice
          icon='video-camera'
          title={`You're writing to ${company.name}`}
          message='They get your name and number with your video, so that they can call you back.'
        />
      )}
      <ProfileFields form={form} phoneProblem={phoneProblem} />
      <RoleChoice
        role={form.values.role}
        onChange={form.handleChange('role')}
      />
      <MailNote />
      <AppText variant='detail' color='secondary'>
        You can change any of this later in Settings.
      </AppText>
    </ScreenFrame>
  );
}
