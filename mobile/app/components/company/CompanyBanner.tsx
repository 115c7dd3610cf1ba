import {
  type CompanyPage,
  dialString,
  formatUsPhone,
} from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../../../hooks/account/useSession';
import { useHandoff } from '../../../hooks/common/useHandoff';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useStack } from '../../../hooks/common/useStack';
import { companyPageStyles } from '../../../styles/CompanyPageScreenStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RoundButton } from '../common/RoundButton';
import { CompanyIdentity } from '../directory/CompanyIdentity';
import { ReportSheet } from '../threads/ReportSheet';

interface CompanyBarProps {
  page: CompanyPage;
  /** Once the banner, which has the name in full, has scrolled away. */
  showsName: boolean;
  onShare: () => void;
}

export function CompanyBar({
  page,
  showsName,
  onShare,
}: CompanyBarProps): ReactElement {
  const styles = useThemedStyles(companyPageStyles);
  const navigation = useStack();
  const { api } = useSession();
  const [isReporting, setReporting] = useState(false);
  return (
    <View style={[styles.bar, showsName && styles.barWithName]}>
      <RoundButton icon='arrow-left' label='Back' onPress={navigation.goBack} />
      <AppText
        aria-hidden
        variant='heading'
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.grow}
      >
        {showsName && page.name}
      </AppText>
      {!page.isOwn && (
        <RoundButton
          icon='flag-o'
          label='Report this business'
          onPress={() => setReporting(true)}
        />
      )}
      <RoundButton icon='share-alt' label='Share this page' onPress={onShare} />
      {isReporting && (
        <ReportSheet
          name={page.name}
          onReport={reason => api.reportCompany(page.slug, reason)}
          onClose={() => setReporting(false)}
        />
      )}
    </View>
  );
}

export function CompanyBanner({ page }: { page: CompanyPage }): ReactElement {
  const styles = useThemedStyles(companyPageStyles);
  return (
    <View style={styles.banner}>
      <CompanyIdentity company={page} />
      {page.accepting && <ContactButtons page={page} />}
    </View>
  );
}

function ContactButtons({ page }: { page: CompanyPage }): ReactElement | null {
  const styles = useThemedStyles(companyPageStyles);
  const { dial, mail, sms } = useHandoff();
  const { channels, contactPhone, contactEmail, smsNumber } = page;
  const ways = [
    {
      label: 'Call',
      icon: 'phone',
      open: dial,
      to:
        channels.call &&
        contactPhone &&
        dialString(contactPhone, page.contactPhoneExtension),
    },
    {
      label: 'Email',
      icon: 'envelope',
      open: mail,
      to: channels.email && contactEmail,
    },
    { label: 'SMS', icon: 'comment', open: sms, to: channels.sms && smsNumber },
  ] as const;
  if (!ways.some(({ to }) => to)) return null;
  return (
    <View style={styles.contacts}>
      {ways.map(({ label, icon, open, to }) =>
        to ? (
          <Button
            key={label}
            compact
            variant='tinted'
            icon={icon}
            label={label}
            accessibilityLabel={`${label} ${formatUsPhone(to)}`}
            style={styles.contact}
            onPress={() => void open(to)}
          />
        ) : null
      )}
    </View>
  );
}
