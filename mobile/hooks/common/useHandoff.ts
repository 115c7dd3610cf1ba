import { formatUsPhone } from '@voicemail/contract';
import {
  openDialer,
  openMailApp,
  openSmsApp,
} from '../../services/handoff/contactApps';
import { saveFile, shareText } from '../../services/handoff/sharing';
import { tell } from '../../utils/confirm';
import { resolveUrl } from '../../utils/resolveUrl';

/** Phone numbers are in E.164. Each call tells the user if it can't be done. */
export interface Handoff {
  dial: (phone: string) => Promise<void>;
  mail: (address: string) => Promise<void>;
  sms: (phone: string, body?: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareImage: (url: string, fileName: string) => Promise<void>;
}

const HANDOFF: Handoff = {
  dial: phone =>
    openDialer(phone).catch(() =>
      tell({
        title: "This device can't make calls",
        message: `The number is ${formatUsPhone(phone)}.`,
      })
    ),
  mail: address =>
    openMailApp(address).catch(() =>
      tell({
        title: 'This device has no mail app',
        message: `The address is ${address}.`,
      })
    ),
  sms: (phone, body) =>
    openSmsApp(phone, body).catch(() =>
      tell({
        title: "This device can't send texts",
        message: `The number is ${formatUsPhone(phone)}.`,
      })
    ),
  shareText: text =>
    shareText(text).then(
      async outcome => {
        if (outcome === 'copied')
          await tell({ title: 'Copied', message: text });
      },
      () => tell({ title: 'Copy this to share it', message: text })
    ),
  shareImage: (url, fileName) =>
    saveFile(resolveUrl(url), fileName).catch(() =>
      tell({
        title: "Couldn't share the image",
        message: 'Check your connection and try again.',
      })
    ),
};

export function useHandoff(): Handoff {
  return HANDOFF;
}
