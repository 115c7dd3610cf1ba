import { type Company, companyPath, readSlug } from '@voicemail/contract';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { CompanyForm } from '../../../hooks/company/useCompanyForm';
import { useHandoff } from '../../../hooks/common/useHandoff';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useShareLinks } from '../../../hooks/company/useShareLinks';
import { companyScreenStyles } from '../../../styles/CompanyScreenStyles';
import { resolveUrl } from '../../../utils/resolveUrl';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { ToggleRow } from '../common/ToggleRow';

interface LinkFieldsProps {
  company: Company;
  form: CompanyForm;
}

export function LinkFields({ company, form }: LinkFieldsProps): ReactElement {
  const styles = useThemedStyles(companyScreenStyles);
  const { publicLink, shareCompany } = useShareLinks();
  const { shareImage } = useHandoff();
  const [isCodeShown, setCodeShown] = useState(false);
  const link = publicLink(companyPath(company.slug));
  const typedSlug = readSlug(form.values.slug).value ?? company.slug;
  return (
    <>
      <TextField
        prefix={companyPath('')}
        autoCapitalize='none'
        autoCorrect={false}
        hint={
          typedSlug === company.slug
            ? link
            : `Will be ${publicLink(companyPath(typedSlug))}. The old link keeps working.`
        }
        {...form.field('slug')}
      />
      <View style={styles.buttons}>
        <Button
          variant='tinted'
          icon='share-alt'
          label='Share link'
          style={styles.stretch}
          onPress={() => void shareCompany(company)}
        />
        <Button
          variant='tinted'
          icon='qrcode'
          label='QR code'
          style={styles.stretch}
          onPress={() => setCodeShown(true)}
        />
      </View>
      <Card flush>
        <ToggleRow
          label='List in the directory'
          hint='Your link works either way.'
          value={form.values.listed}
          onChange={isOn => form.change('listed', isOn)}
        />
      </Card>
      <Sheet
        visible={isCodeShown}
        title='Your QR code'
        onClose={() => setCodeShown(false)}
        footer={
          <Button
            icon='share-alt'
            label='Share QR code'
            onPress={() =>
              void shareImage(company.qrCodeUrl, `${company.slug}-qr.png`)
            }
          />
        }
      >
        <Image
          source={resolveUrl(company.qrCodeUrl)}
          accessibilityLabel={`QR code for ${link}`}
          style={styles.qrCode}
        />
        <AppText selectable variant='detail' color='secondary' centered>
          {link}
        </AppText>
      </Sheet>
    </>
  );
}
