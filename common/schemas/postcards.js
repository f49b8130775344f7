import { fields, yup } from './fields.js';

export const POSTCARD_TEMPLATES = ['classic', 'stamp', 'film'];
export const MAX_CAPTION_LENGTH = 280;
export const MAX_TIP_LENGTH = 140;
export const MAX_TIP_COUNT = 5;
export const MAX_POSTCARDS_PER_DAY = 10;
export const RENDER_WIDTH = 1080;
export const MIN_PHOTO_ASPECT_RATIO = 3 / 4;
export const MAX_PHOTO_ASPECT_RATIO = 16 / 9;

export const tipSchema = fields.line(MAX_TIP_LENGTH);

export const postcardContentSchema = yup.object({
  cityId: fields.id().required({ code: 'postcardCity' }),
  tripId: fields.id().nullable().default(null),
  caption: fields.paragraph(MAX_CAPTION_LENGTH).default(''),
  tips: yup.array(tipSchema.required()).max(MAX_TIP_COUNT).default([]),
  template: fields.choice(POSTCARD_TEMPLATES).required(),
});

export const postcardSchema = postcardContentSchema.shape({
  photoId: fields.id().required(),
  renderId: fields.id().required(),
});

export const newPostcardSchema = postcardSchema.shape({
  id: fields.id().required(),
});
