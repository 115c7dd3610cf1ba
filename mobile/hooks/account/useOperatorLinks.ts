import { Linking } from 'react-native';
import { tell } from '../../utils/confirm';
import { useHandoff } from '../common/useHandoff';
import { useServerInfo } from '../common/useServerInfo';

export interface OperatorLink {
  label: string;
  open: () => Promise<void>;
}

// expo-linking would replace the web app with the page. This opens a new tab.
function openPage(url: string): Promise<void> {
  return Linking.openURL(url).catch(() =>
    tell({ title: "Couldn't open the page", message: `It is at ${url}` })
  );
}

/** The terms, privacy policy and contact address, of those the operator has set. */
export function useOperatorLinks(): OperatorLink[] {
  const { termsUrl, privacyUrl, operatorContact } = useServerInfo().data ?? {};
  const { mail } = useHandoff();
  const links = [
    termsUrl && { label: 'Terms', open: () => openPage(termsUrl) },
    privacyUrl && { label: 'Privacy', open: () => openPage(privacyUrl) },
    operatorContact && {
      label: operatorContact,
      open: () => mail(operatorContact),
    },
  ];
  return links.flatMap(link => link || []);
}
