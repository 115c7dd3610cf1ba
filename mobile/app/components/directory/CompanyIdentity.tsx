import { type Listing, wordmarkAspect } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { companyPageStyles } from '../../../styles/CompanyPageScreenStyles';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

export function CompanyIdentity({
  company,
}: {
  company: Listing;
}): ReactElement {
  const styles = useThemedStyles(companyPageStyles);
  const { name, logoUrl, serviceType, city, state } = company;
  const aspect = wordmarkAspect(company);
  return (
    <View style={[styles.identity, !!aspect && styles.identityStacked]}>
      <Avatar name={name} imageUrl={logoUrl} aspect={aspect} size={72} />
      <View style={styles.identityWords}>
        <AppText variant='title' level={1}>
          {name}
        </AppText>
        <AppText variant='label' color='accent'>
          {serviceType}
        </AppText>
        <AppText variant='detail' color='secondary'>
          {city}, {state}
        </AppText>
      </View>
    </View>
  );
}
