import sharp from 'sharp';

export const createCanvas = ({
  width = 40,
  height = 30,
  background = '#CC2A52',
} = {}) => sharp({ create: { width, height, channels: 3, background } });

export const createJpeg = options => createCanvas(options).jpeg().toBuffer();

/** Uploads a small image of `kind` as `member`, and returns `{ id, imageUrl }`. */
export const uploadImage = async (member, kind, options) => {
  const { status, body } = await member.uploadFile(await createJpeg(options), {
    kind,
  });
  if (status !== 200)
    throw new Error(`Upload of kind ${kind} returned status ${status}`);
  return body;
};
