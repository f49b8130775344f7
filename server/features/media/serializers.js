export const buildImageUrl = imageId =>
  imageId ? `/v1/media/${imageId}` : null;

export const serializeImage = ({ id, width, height }) => ({
  id,
  imageUrl: buildImageUrl(id),
  width,
  height,
});
