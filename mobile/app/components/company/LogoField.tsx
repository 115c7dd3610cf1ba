import type { Company } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLogo } from '../../../hooks/company/useLogo';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { companyScreenStyles } from '../../../styles/CompanyScreenStyles';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/FieldFrame';
import { RoundButton } from '../common/RoundButton';

export function LogoField({ company }: { company: Company }): ReactElement {
  const styles = useThemedStyles(companyScreenStyles);
  const logo = useLogo();
  return (
    <FieldFrame label='Logo' hideLabel error={logo.failure}>
      <View style={styles.row}>
        <Avatar name={company.name} imageUrl={company.logoUrl} size={64} />
        <Button
          compact
          variant='tinted'
          label={company.logoUrl ? 'Change logo' : 'Add a logo'}
          busy={logo.isBusy}
          onPress={logo.choose}
        />
        {!!company.logoUrl && (
          <RoundButton
            icon='trash-o'
            label='Remove logo'
            disabled={logo.isBusy}
            onPress={logo.remove}
          />
        )}
      </View>
    </FieldFrame>
  );
}
