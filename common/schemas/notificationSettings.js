import { PUSH_TYPES } from '../pushTypes.js';
import { fields, yup } from './fields.js';

export const pushToggleSchema = yup.object({
  type: fields.choice(PUSH_TYPES).required(),
  isEnabled: yup.boolean().required(),
});
