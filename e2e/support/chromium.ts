import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/setup/programs.js';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  permissions: ['camera', 'microphone'],
} satisfies BrowserContextOptions;

// This list replaces Playwright's own, so it repeats what matters of that one.
const FEATURES_OFF = [
  // The address bar's pages, which cost a second of processor time per window.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
  // These call the browser's makers, or the local network.
  'OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch,AimEnabled',
  'MediaRouter,LensOverlay',
  // These get in the way of automation.
  'PaintHolding,AvoidUnnecessaryBeforeUnloadCheckSync,HttpsUpgrades',
  'DestroyProfileOnBrowserClose,SuppressFullscreenFromUnfocusedView',
];

/** The installed Chromium, with a fake camera and microphone. */
export function chromiumLaunchOptions(
  extraArguments: string[] = []
): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${FEATURES_OFF.join()}`,
      ...extraArguments,
    ],
  };
}
