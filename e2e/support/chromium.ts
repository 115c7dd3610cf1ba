import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/setup/programs.js';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
  permissions: ['camera', 'microphone'],
} satisfies BrowserContextOptions;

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
      ...extraArguments,
    ],
  };
}
