import type { OtherTabs } from './ports';

export function reachOtherTabs(accountKey: string): OtherTabs {
  let channel: BroadcastChannel | undefined;
  const open = (): BroadcastChannel =>
    (channel ??= new BroadcastChannel(`outbox/${accountKey}`));
  return {
    tell: message => open().postMessage(message),
    listen(listener) {
      open().onmessage = ({ data }) => listener(data);
      return () => {
        channel?.close();
        channel = undefined;
      };
    },
  };
}
