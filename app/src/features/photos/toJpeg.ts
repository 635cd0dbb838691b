import {LIMITS} from '@coffee/domain';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

const QUALITY = 0.8;

/** Any picture as a JPEG no wider than the limit, in base64. Drawing it afresh drops its location data. */
export async function toJpeg(uri: string): Promise<string> {
  const editing = ImageManipulator.manipulate(uri);
  let image = await editing.renderAsync().catch(() => {
    throw new Error('This file is not a picture that can be read here.');
  });
  if (image.width > LIMITS.photoWidth) {
    image = await editing.resize({width: LIMITS.photoWidth}).renderAsync();
  }
  const {base64 = ''} = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: QUALITY,
    base64: true,
  });
  return base64;
}
