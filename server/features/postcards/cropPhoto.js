import sharp from 'sharp';
import {
  MAX_PHOTO_ASPECT_RATIO,
  MIN_PHOTO_ASPECT_RATIO,
} from '../../../common/schemas/postcards.js';
import { encodeImage } from '../media/encodeImage.js';

/** Erases the edges of the media row `photo` that the preview hid, since other members can fetch it. */
export const cropPhoto = async (transaction, { mediaStore, photo }) => {
  const { id: imageId, width, height } = photo;
  const size = {
    width: Math.min(width, Math.round(height * MAX_PHOTO_ASPECT_RATIO)),
    height: Math.min(height, Math.round(width / MIN_PHOTO_ASPECT_RATIO)),
  };
  if (size.width === width && size.height === height) return;

  const content = await mediaStore.read(transaction, { imageId, size: 'full' });
  const { files } = await encodeImage(
    await sharp(content).resize(size).png({ compressionLevel: 1 }).toBuffer(),
  );
  await transaction.query(
    'UPDATE media SET width = $2, height = $3 WHERE id = $1',
    [imageId, size.width, size.height],
  );
  await mediaStore.remove(transaction, { imageIds: [imageId] });
  for (const file of files)
    await mediaStore.write(transaction, { imageId, ...file });
};
