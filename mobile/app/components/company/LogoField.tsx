import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CompanyForm } from '../../../hooks/company/useCompanyForm';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { companyScreenStyles } from '../../../styles/CompanyScreenStyles';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/FieldFrame';
import { RoundButton } from '../common/RoundButton';

export function LogoField({
  form: { values, logo },
}: {
  form: CompanyForm;
}): ReactElement {
  const styles = useThemedStyles(companyScreenStyles);
  return (
    <FieldFrame label='Logo' hideLabel error={logo.error}>
      <View style={styles.row}>
        <Avatar
          name={values.name}
          imageUrl={logo.url}
          aspect={logo.aspect}
          size={48}
        />
        <Button
          compact
          variant='tinted'
          label={logo.url ? 'Change logo' : 'Add a logo'}
          onPress={logo.choose}
        />
        {!!logo.url && (
          <RoundButton
            icon='trash-o'
            label='Remove logo'
            onPress={logo.remove}
          />
        )}
      </View>
    </FieldFrame>
  );
}
