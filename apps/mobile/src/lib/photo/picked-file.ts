import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export function pickedFile(asset: ImagePickerAsset): Pick<Blob, 'size' | 'arrayBuffer'> {
  return new File(asset.uri);
}
