import type { ImagePickerAsset } from 'expo-image-picker';

export async function readPickedImage({
  file,
}: ImagePickerAsset): Promise<Blob | ArrayBuffer | null> {
  return file ?? null;
}
