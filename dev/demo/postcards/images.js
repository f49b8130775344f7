import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { drawTravelPicture, TRAVEL_SCENES } from '../../art/travelPictures.js';

const PHOTO_SIZES = {
  landscape: { width: 1024, height: 768 },
  portrait: { width: 864, height: 1024 },
};

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

export const getRenderPath = postcardKey =>
  resolvePath(`renders/${postcardKey}.webp`);

/** Resolves to the photo of a demo postcard, as a JPEG buffer. */
export const drawDemoPhoto = ({ picture, orientation = 'landscape' }) =>
  sharp(
    TRAVEL_SCENES.includes(picture)
      ? Buffer.from(drawTravelPicture(picture, { orientation }))
      : resolvePath(`../../../server/data/covers/${picture}.svg`),
  )
    .resize(PHOTO_SIZES[orientation])
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
