import type { OtherTabs } from './ports';

/** A phone runs one copy of the app. */
export function reachOtherTabs(_accountKey: string): OtherTabs | undefined {
  return undefined;
}
