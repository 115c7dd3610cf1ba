import { type Company, companyPath, readSlug } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import type { CompanyForm } from '../../../hooks/company/useCompanyForm';
import { usePromotion } from '../../../hooks/company/usePromotion';
import { useShareLinks } from '../../../hooks/company/useShareLinks';
import { companyScreenStyles } from '../../../styles/CompanyScreenStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Picture } from '../common/Picture';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { ToggleRow } from '../common/ToggleRow';

interface LinkFieldsProps {
  company: Company;
  form: CompanyForm;
  /** Whether the link leads to a mailbox that takes videos. */
  isOpen: boolean;
}

export function LinkFields({
  company,
  form,
  isOpen,
}: LinkFieldsProps): ReactElement {
  const styles = useThemedStyles(companyScreenStyles);
  const { publicLink } = useShareLinks();
  const { link, ...promotion } = usePromotion(company);
  const [sheet, setSheet] = useState<'code' | 'button'>();
  const close = (): void => setSheet(undefined);
  const typedSlug = readSlug(form.values.slug).value;
  const isSaved = typedSlug === company.slug;
  const disabled = !isOpen || !isSaved;
  const row = { disabled, divider: true };
  return (
    <>
      <TextField
        prefix={companyPath('')}
        autoCapitalize='none'
        autoCorrect={false}
        hint={
          isSaved || !typedSlug
            ? link
            : `Will be ${publicLink(companyPath(typedSlug))}. The old link keeps working.`
        }
        {...form.field('slug')}
      />
      {disabled && (
        <AppText variant='detail' color='warning'>
          {isOpen
            ? 'Save your new link before you share it.'
            : 'You can share your link once you have a running plan.'}
        </AppText>
      )}
      <Card flush>
        <ListRow
          {...row}
          icon='share-alt'
          title='Share link'
          onPress={promotion.shareLink}
        />
        <ListRow
          {...row}
          icon='qrcode'
          title='QR code'
          onPress={() => setSheet('code')}
        />
        <ListRow
          {...row}
          icon='print'
          title='Sign to print'
          onPress={promotion.openSign}
        />
        <ListRow
          {...row}
          divider={false}
          icon='code'
          title='Button for your website'
          onPress={() => setSheet('button')}
        />
      </Card>
      <Card flush>
        <ToggleRow
          label='List in the directory'
          hint='Your link works either way.'
          value={form.values.listed}
          onChange={isOn => form.change('listed', isOn)}
        />
      </Card>
      <Sheet
        visible={sheet === 'code'}
        title='Your QR code'
        onClose={close}
        footer={
          <Button
            icon='share-alt'
            label='Share QR code'
            onPress={promotion.shareQrCode}
          />
        }
      >
        <View
          role='img'
          aria-label={`QR code for ${link}`}
          style={styles.qrCode}
        >
          <Picture url={company.qrCodeUrl} />
        </View>
        <AppText selectable variant='detail' color='secondary' centered>
          {link}
        </AppText>
      </Sheet>
      <Sheet
        visible={sheet === 'button'}
        title='Button for your website'
        onClose={close}
        footer={
          <Button
            icon='copy'
            label='Copy HTML'
            onPress={promotion.copyButtonHtml}
          />
        }
      >
        <AppText color='secondary'>
          Paste this line into your site, or send it to whoever looks after it.
          It shows a button that opens your page.
        </AppText>
        <Card>
          <AppText selectable variant='detail'>
            {promotion.buttonHtml}
          </AppText>
        </Card>
      </Sheet>
    </>
  );
}
