import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PermissionState } from '../permissions';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

export type PhotoSource = 'camera' | 'library';

/** Lets the patient take or choose a photo, and resolves with its URI, or null if she cancels. */
export async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  return asset ? encodePhoto(asset.uri) : null;
}

/** Encodes the pixels anew, which leaves out the original's location and other metadata. */
async function encodePhoto(uri: string): Promise<string> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
    const size =
      image.width > image.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
    image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export async function getCameraPermission(): Promise<PermissionState> {
  return (await ImagePicker.getCameraPermissionsAsync()).status;
}
