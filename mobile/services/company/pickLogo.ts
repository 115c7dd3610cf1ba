import { LIMITS, Refusal } from '@voicemail/contract';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { readPickedImage } from './pickedImage';

/** The bytes of an image from the gallery, or null if none was chosen. */
export async function pickLogo(): Promise<Blob | ArrayBuffer | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // Cropping also turns an iPhone's HEIC photo into a JPEG.
    allowsEditing: true,
    aspect: [1, 1],
  }).catch(() => {
    throw new Refusal('invalid', "That file couldn't be opened as an image.");
  });
  const [image] = assets ?? [];
  if (!image) return null;
  if ((image.fileSize ?? 0) > LIMITS.logoBytes) {
    throw new Refusal(
      'invalid',
      `That image is over the ${LIMITS.logoBytes / 1_000_000} MB limit.`
    );
  }
  return readPickedImage(image);
}
