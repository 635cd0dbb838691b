import {LIMITS} from '@coffee/domain';
import {invalid} from '../../errors';
import type {ShopScope} from '../../scope/shop';

const PREFIX = '/photos/';
const MOST_PIXELS = 50_000_000;

export const photoUrlOf = (id: string): string => PREFIX + id;

/** Encodes a JPEG afresh: upright, no wider than the limit, and without location or other metadata. */
export async function cleanJpeg(bytes: Buffer): Promise<Buffer> {
  // Checked first, so that no other format reaches a decoder.
  if (bytes.toString('hex', 0, 3) !== 'ffd8ff')
    throw invalid('file', 'The photo must be a JPEG');
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  try {
    return await sharp(bytes, {limitInputPixels: MOST_PIXELS, failOn: 'error'})
      .rotate()
      .resize({
        width: LIMITS.photoWidth,
        height: 4 * LIMITS.photoWidth,
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({quality: 85})
      .toBuffer();
  } catch {
    throw invalid(
      'file',
      `The photo is damaged, or has over ${MOST_PIXELS / 1e6} million pixels`,
    );
  }
}

/** Refuses a photoUrl that is not one of the owner's photos. */
export async function checkPhoto(
  {db, shop}: ShopScope,
  photoUrl: string | null | undefined,
): Promise<void> {
  if (!photoUrl) return;
  const photo = await db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoUrl.slice(PREFIX.length))
    .where('ownerId', '=', shop.ownerId)
    .executeTakeFirst();
  if (!photo || photoUrlOf(photo.id) !== photoUrl) {
    throw invalid('photoUrl', 'This photo was not uploaded. Add it again');
  }
}
