import { calculateAge, isCalendarDate } from '../dates.js';
import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_AGE,
  MIN_BIRTH_DATE,
  SIGN_IN_CODE_LENGTH,
} from '../limits.js';
import { createTextTransform, fields, yup } from './fields.js';

const MAX_EMAIL_LENGTH = 254;

/** Removes the separators and full-width digits that a pasted `code` can contain. */
export const normalizeSignInCode = code =>
  code.normalize('NFKC').replace(/\D/g, '');

export const signInCodeRequestSchema = yup.object({
  email: fields
    .line(MAX_EMAIL_LENGTH)
    .transform(createTextTransform(text => text.toLowerCase()))
    .required()
    .email()
    .matches(/@.+\./, { message: { code: 'email' }, excludeEmptyString: true }),
});

export const signInSchema = signInCodeRequestSchema.shape({
  code: yup
    .string()
    .transform(createTextTransform(normalizeSignInCode))
    .required()
    .length(SIGN_IN_CODE_LENGTH, { code: 'signInCode' }),
});

export const profileSchema = yup.object({
  displayName: fields.line(MAX_DISPLAY_NAME_LENGTH).required(),
  homeCityId: fields.id().required({ code: 'city' }),
  bio: fields.paragraph(MAX_BIO_LENGTH).default(''),
  photoId: fields.id().nullable().default(null),
});

export const onboardingSchema = profileSchema.shape({
  birthDate: fields.date().required({ code: 'birthDateRequired' }),
  isWoman: yup
    .boolean()
    .required({ code: 'womenOnly' })
    .isTrue({ code: 'womenOnly' }),
});

/** Returns the validation message for `birthDate` on the date `today`, or null if it is accepted. */
export const findBirthDateError = (birthDate, today) => {
  if (!isCalendarDate(birthDate) || birthDate < MIN_BIRTH_DATE)
    return { code: 'date' };
  if (birthDate > today) return { code: 'birthDateInFuture' };
  if (calculateAge(birthDate, today) < MIN_AGE) return { code: 'underage' };
  return null;
};
