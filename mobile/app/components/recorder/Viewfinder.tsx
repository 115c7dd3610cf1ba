import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPicture } from '../../../hooks/recorder/useCameraFeed';

export function Viewfinder({
  picture,
}: {
  picture: CameraPicture;
}): ReactElement {
  return <CameraView {...picture} style={StyleSheet.absoluteFill} />;
}
