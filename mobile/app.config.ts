import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID || 'com.videovoicemail.app';
const ACCENT = '#0B6FB8';
const CAMERA_REASON =
  'Video Voicemail uses the camera to record your video messages and greetings.';
const MICROPHONE_REASON =
  'Video Voicemail uses the microphone to record the sound of your videos.';

// Only an https server can vouch for the app, so that its links open here.
const server = new URL(
  process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost'
);
const linkHosts = server.protocol === 'https:' ? [server.hostname] : [];

const ANDROID_LINK_PATHS = [
  { pathPrefix: '/c/' },
  { pathPrefix: '/t/' },
  { path: '/android/signed-in' },
];

const config: ExpoConfig = {
  name: 'Video Voicemail',
  slug: 'video-voicemail',
  version: '0.2.0',
  scheme: 'videovoicemail',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map(host => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    // A restored outbox would send its videos from a second phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map(host => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ANDROID_LINK_PATHS.map(path => ({
        scheme: 'https',
        host,
        ...path,
      })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-av', { microphonePermission: MICROPHONE_REASON }],
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Video Voicemail uses your library when you choose a video or a logo to upload.',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#15202B' },
      },
    ],
  ],
};

// expo-notifications asks for remote push, which we don't use and a free Apple account can't sign.
export default withEntitlementsPlist(config, mod => {
  delete mod.modResults['aps-environment'];
  return mod;
});
