type Listener = (event: { url: string }) => void;

const listeners = new Set<Listener>();

export const phoneLinks = {
  /** The link that launches the app. */
  launchUrl: null as string | null,
  /** What the app handed to the dialer, mail and other apps. */
  opened: [] as string[],
  /** A tap on a link while the app is running. */
  tap: (url: string) => listeners.forEach(listener => listener({ url })),
  reset() {
    this.launchUrl = null;
    this.opened = [];
  },
};

export const getInitialURL = async () => phoneLinks.launchUrl;
export const openURL = async (url: string) => phoneLinks.opened.push(url) > 0;
export const openSettings = async () => void openURL('app-settings:');

export function addEventListener(_type: 'url', listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
