import type { ImagePickerAsset } from 'expo-image-picker';

export function pickedFile(asset: ImagePickerAsset): Blob {
  return asset.file!;
}
