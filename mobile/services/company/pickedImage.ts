import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export function readPickedImage({
  uri,
}: ImagePickerAsset): Promise<Blob | ArrayBuffer | null> {
  return new File(uri).arrayBuffer();
}
