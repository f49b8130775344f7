/** Returns a photo that is held in memory only. */
export const buildJpegPhoto = (base64, { width, height }) => ({
  uri: `data:image/jpeg;base64,${base64}`,
  type: 'image/jpeg',
  width,
  height,
});
