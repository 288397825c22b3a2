import { BYTE_LIMITS, Refusal } from '@therapist-finder/contract';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickedFile } from './picked-file';

/** The system's picker needs no permission. Gives undefined if the person backs out. */
export async function pickPhoto(): Promise<ArrayBuffer | undefined> {
  // Cropping also turns an iPhone's HEIC into a JPEG.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.9,
  });
  if (!assets?.[0]) return undefined;
  const file = pickedFile(assets[0]);
  if (file.size > BYTE_LIMITS.photo) {
    throw new Refusal('too_large', `Choose a photo of ${BYTE_LIMITS.photo / 2 ** 20} MB or less.`);
  }
  return file.arrayBuffer();
}
