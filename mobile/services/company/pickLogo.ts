import { LIMITS, Refusal } from '@voicemail/contract';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { readPickedImage } from './pickedImage';

export interface PickedLogo {
  uri: string;
  aspect: number;
  bytes: Blob | ArrayBuffer;
}

/** An image from the gallery, uncropped, or null if none was chosen. */
export async function pickLogo(): Promise<PickedLogo | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    preferredAssetRepresentationMode: Representation.Compatible,
  }).catch(() => {
    throw new Refusal(
      'invalid',
      "logo: That file couldn't be opened as an image."
    );
  });
  const [image] = assets ?? [];
  if (!image) return null;
  if ((image.fileSize ?? 0) > LIMITS.logoBytes) {
    throw new Refusal(
      'invalid',
      `logo: That image is over the ${LIMITS.logoBytes / 1_000_000} MB limit.`
    );
  }
  const bytes = await readPickedImage(image);
  return (
    bytes && { uri: image.uri, aspect: image.width / image.height || 1, bytes }
  );
}
