import sharp from 'sharp';
import { MAX_IMAGE_PIXELS } from '../../../common/limits.js';
import { ApiError } from '../../http/errors.js';

export const IMAGE_CONTENT_TYPE = 'image/webp';
const MAX_EDGE_BY_SIZE = { full: 2048, medium: 960, small: 360 };
export const IMAGE_SIZES = Object.keys(MAX_EDGE_BY_SIZE);

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

const rejectUnreadableImage = () => {
  throw new ApiError(
    415,
    'imageUnreadable',
    'File is not a complete JPEG, PNG, WebP or GIF image',
  );
};

const fitWithin = (image, maxEdge) =>
  image.resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true });

/** Returns `{ width, height, files }`: `content` upright, without metadata, in every size. */
export const encodeImage = async content => {
  if (content.length === 0) rejectUnreadableImage();
  const metadata = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) rejectUnreadableImage();
  if (metadata.width * metadata.height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      413,
      'imageTooLarge',
      `Image of ${metadata.width}x${metadata.height} exceeds ${MAX_IMAGE_PIXELS} pixels`,
    );
  }

  const { data: pixels, info } = await fitWithin(
    sharp(content, { failOn: 'error' }).autoOrient(),
    MAX_EDGE_BY_SIZE.full,
  )
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadableImage);
  const { width, height, channels } = info;
  const files = await Promise.all(
    IMAGE_SIZES.map(async size => ({
      size,
      content: await fitWithin(
        sharp(pixels, { raw: { width, height, channels } }),
        MAX_EDGE_BY_SIZE[size],
      )
        .webp({ quality: 82, effort: 2 })
        .toBuffer(),
    })),
  );
  return { width, height, files };
};

/** Encodes a trusted `svg` buffer from this repository. Uploaded SVG is refused. */
export const encodeSvg = async (svg, { width }) =>
  encodeImage(
    await sharp(svg).resize({ width }).png({ compressionLevel: 1 }).toBuffer(),
  );
