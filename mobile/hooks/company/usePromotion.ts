import { type Company, companyPath } from '@voicemail/contract';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { tell } from '../../utils/confirm';
import { resolveUrl } from '../../utils/resolveUrl';
import { useHandoff } from '../common/useHandoff';
import { useShareLinks } from './useShareLinks';

const BUTTON_STYLE =
  'display:inline-block;padding:14px 20px;border-radius:8px;background:#0B6FB8;color:#fff;font:600 16px sans-serif;text-decoration:none';

export interface Promotion {
  link: string;
  buttonHtml: string;
  shareLink: () => void;
  shareQrCode: () => void;
  openSign: () => void;
  copyButtonHtml: () => void;
}

/** The ways for a holder to put their link in front of customers. */
export function usePromotion(company: Company): Promotion {
  const { publicLink, shareCompany } = useShareLinks();
  const { shareImage } = useHandoff();
  const link = publicLink(companyPath(company.slug));
  const buttonHtml = `<a href="${link}" style="${BUTTON_STYLE}">Send us a video</a>`;
  return {
    link,
    buttonHtml,
    shareLink: () => void shareCompany(company),
    shareQrCode: () =>
      void shareImage(company.qrCodeUrl, `${company.slug}-qr.png`),
    openSign: () => void Linking.openURL(resolveUrl(company.signUrl)),
    copyButtonHtml: () =>
      void setStringAsync(buttonHtml).then(isCopied =>
        tell({ title: isCopied ? 'Copied' : 'Select the line to copy it' })
      ),
  };
}
