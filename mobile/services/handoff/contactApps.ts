import { openURL } from 'expo-linking';

// Each rejects when the device has no app for it. Asking first with
// `canOpenURL` would wrongly say no on Android 11 and later.

export async function openDialer(phone: string): Promise<void> {
  await openURL(`tel:${phone}`);
}

export async function openMailApp(address: string): Promise<void> {
  // An address may hold `?`, `#` or `%`, which a URL would read as syntax.
  await openURL(
    `mailto:${address.split('@').map(encodeURIComponent).join('@')}`
  );
}

export async function openSmsApp(phone: string, body?: string): Promise<void> {
  // Android looks for `?` before the body and iOS for `&`. This suits both.
  const query = body ? `?&body=${encodeURIComponent(body)}` : '';
  await openURL(`sms:${phone}${query}`);
}
