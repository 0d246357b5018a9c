import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePick, ImageSource } from '../platform';

const MAX_IMAGE_WIDTH = 2000;
const JPEG_QUALITY = 0.85;

/** Re-encodes a picture as an upright JPEG. On iOS, ML Kit's boxes ignore the EXIF rotation of a camera picture. */
async function saveUprightJpeg({ uri, width }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (width > MAX_IMAGE_WIDTH) context.resize({ width: MAX_IMAGE_WIDTH });
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded photo holds tens of megabytes until it is released or garbage-collected.
    image.release();
    context.release();
  }
}

/** Up to Android 9 the camera also asks for storage access, and rejects with this code when that is refused. */
function isPermissionRejection(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

/** The system photo picker needs no permission, so only the camera can be denied. */
export async function pickImage(source: ImageSource): Promise<ImagePick> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
    return asset ? { status: 'picked', uri: await saveUprightJpeg(asset) } : { status: 'cancelled' };
  } catch (error) {
    if (isPermissionRejection(error)) return { status: 'denied' };
    throw error;
  }
}
