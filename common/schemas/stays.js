import { fields, yup } from './fields.js';

export const PROPERTY_TYPES = ['room', 'apartment', 'house'];
const CONTACT_PREFERENCES = ['email', 'push'];
export const MAX_STAY_INTEREST_COUNT = 20;

export const stayInterestSchema = yup.object({
  cityId: fields.id().required({ code: 'city' }),
  propertyType: fields
    .choice(PROPERTY_TYPES)
    .required({ code: 'propertyType' }),
  contactPreference: fields
    .choice(CONTACT_PREFERENCES)
    .required({ code: 'contactPreference' }),
});
