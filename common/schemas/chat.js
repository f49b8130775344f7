import { fields, yup } from './fields.js';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MESSAGES_PER_MINUTE = 120;
export const MESSAGE_PAGE_SIZE = 50;

const MAX_SEQUENCE_NO = 2 ** 31 - 1;

const sequenceNoField = yup.number().integer().min(1).max(MAX_SEQUENCE_NO);

export const roomSchema = yup.object({
  connectionId: fields.id().required(),
});

export const messageSchema = roomSchema.shape({
  id: fields.id().required(),
  imageId: fields.id().nullable().default(null),
  body: fields
    .paragraph(MAX_MESSAGE_LENGTH)
    .default('')
    // A socket payload can hold binary data, which yup would decode without a check for NUL.
    .test(
      'isText',
      { code: 'invalid' },
      (_body, { originalValue = '' }) => typeof originalValue === 'string',
    )
    .test('hasContent', { code: 'required' }, (body, { parent }) =>
      Boolean(body || parent.imageId),
    ),
});

export const readReceiptSchema = roomSchema.shape({
  sequenceNo: sequenceNoField.required(),
});

export const messagePageQuerySchema = yup.object({ before: sequenceNoField });
