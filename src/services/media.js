import uuid from 'react-native-uuid';

const UPLOAD_TIMEOUT_MS = 60_000;

/** The media storage interface. */
export const createMedia = (api, files) => ({
  /** Resolves to `{ id, imageUrl, width, height }`. Repeating an `id` stores the image once. */
  uploadImage: async (photo, { kind, id = uuid.v4() }) => {
    const form = new FormData();
    form.append('id', id);
    form.append('kind', kind);
    form.append('file', await files.toFormPart(photo));
    // Without this header axios sends a phone's FormData as URL-encoded.
    return api.post('/v1/media', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
  },
  /** Returns `{ uri, headers }` for `device.Image`. `size` is small, medium or full. */
  getImageSource: (imageUrl, size) =>
    api.buildImageSource(`${imageUrl}?size=${size}`),
});
