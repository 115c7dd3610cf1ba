import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import NodeWebSocket from 'ws';
import { resetPhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-av', () => require('./fakes/av'));
jest.mock('expo-background-task', () => require('./fakes/backgroundTask'));
jest.mock('expo-camera', () => require('./fakes/camera'));
jest.mock('expo-crypto', () => require('./fakes/crypto'));
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('expo-file-system/legacy', () => require('./fakes/fileSystemLegacy'));
jest.mock('expo-image-picker', () => require('./fakes/imagePicker'));
jest.mock('expo-keep-awake', () => require('./fakes/keepAwake'));
jest.mock('expo-linking', () => require('./fakes/linking'));
jest.mock('expo-network', () => require('./fakes/network'));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('expo-secure-store', () => require('./fakes/secureStore'));
jest.mock('expo-task-manager', () => require('./fakes/backgroundTask'));
jest.mock('expo-video-thumbnails', () => require('./fakes/videoThumbnails'));

// Nothing is laid out here, so lists are given a window and a row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(64),
  };
});

/** A phone's socket reports a failure by closing. Node's also throws it. */
class PhoneWebSocket extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
}
Object.assign(globalThis, { WebSocket: PhoneWebSocket });

// A real server answers when it likes, which is never inside `act`.
const logError = console.error;
console.error = (...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts);
};

configure({ asyncUtilTimeout: 30_000 });
beforeEach(resetPhone);
