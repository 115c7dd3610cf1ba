import { isPlanRunning } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCompanyForm } from '../../hooks/company/useCompanyForm';
import { useThemedStyles } from '../../hooks/common/useLook';
import { useMailbox } from '../../hooks/company/useMailbox';
import { useOwnCompany } from '../../hooks/company/useOwnCompany';
import { useStack } from '../../hooks/common/useStack';
import { companyScreenStyles } from '../../styles/CompanyScreenStyles';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { PendingView } from '../components/common/StateViews';
import { ChannelFields } from '../components/company/ChannelFields';
import { CompanyStanding } from '../components/company/CompanyStanding';
import { LinkFields } from '../components/company/LinkFields';
import { LogoField } from '../components/company/LogoField';
import { describeStep } from '../components/company/NextStepView';
import { ProfileFields } from '../components/company/ProfileFields';

export default function CompanyScreen(): ReactElement {
  const styles = useThemedStyles(companyScreenStyles);
  const navigation = useStack();
  const query = useOwnCompany();
  const { company, subscription, greetings, awaited } = useMailbox();
  const form = useCompanyForm(company, () => navigation.navigate('Plan'));
  const failure = !!form.failure && (
    <Notice tone='danger' message={form.failure} />
  );
  const heading = (words: string): ReactElement => (
    <AppText variant='heading' level={2} style={styles.heading}>
      {words}
    </AppText>
  );

  if (query.data === undefined) {
    return (
      <ScreenFrame scroll title='Company'>
        <PendingView query={query} />
      </ScreenFrame>
    );
  }

  if (!company) {
    return (
      <ScreenFrame
        scroll
        title='Company'
        subtitle={describeStep('company')}
        onSubmit={form.save}
        footer={
          <>
            {failure}
            <Button
              label='Create company'
              busy={form.isSaving}
              onPress={form.save}
            />
          </>
        }
      >
        <AppText color='secondary'>
          This is how customers will find you. You can change it later.
        </AppText>
        <ProfileFields form={form} />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      scroll
      title='Company'
      onSubmit={form.isChanged ? form.save : undefined}
      footer={
        form.isChanged && (
          <>
            {failure}
            <View style={styles.buttons}>
              <Button
                variant='secondary'
                label='Discard'
                disabled={form.isSaving}
                onPress={form.discard}
              />
              <Button
                label='Save changes'
                busy={form.isSaving}
                style={styles.stretch}
                onPress={form.save}
              />
            </View>
          </>
        )
      }
    >
      {!awaited && (
        <CompanyStanding
          company={company}
          subscription={subscription}
          greetingCount={greetings.length}
        />
      )}
      {heading('Profile')}
      <LogoField form={form} />
      <ProfileFields form={form} />
      {heading('Reply channels')}
      <AppText variant='detail' color='secondary'>
        Customers see only the details of channels that are on.
      </AppText>
      <ChannelFields form={form} />
      {heading('Your link')}
      <LinkFields
        company={company}
        form={form}
        isOpen={isPlanRunning(subscription?.status)}
      />
    </ScreenFrame>
  );
}
