import { fields, yup } from './fields.js';

export const MAX_REQUESTS_PER_DAY = 20;
export const SELFIE_RETENTION_DAYS = 7;
export const MAX_GATE_IDLE_DAYS = 30;

export const connectionRequestSchema = yup.object({
  memberId: fields.id().required(),
  kind: fields.choice(['swap', 'sameDestination']).required(),
});

export const selfieSchema = yup.object({ imageId: fields.id().required() });
