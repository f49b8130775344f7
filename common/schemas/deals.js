import { fields, yup } from './fields.js';

export const MAX_DEAL_TITLE_LENGTH = 80;
export const MAX_DISCOUNT_LENGTH = 24;
export const MAX_VALID_UNTIL = '2099-12-31';
const MAX_PROVIDER_LENGTH = 60;
const MAX_CODE_LENGTH = 40;
const MAX_URL_LENGTH = 1000;

// Excludes user information, which can disguise the host: https://bank.example@other.example.
const HTTPS_URL_PATTERN =
  /^https:\/\/((?:[a-z\d-]+\.)+[a-z][a-z\d-]+)(?::\d{1,5})?(?:[/?#]\S*)?$/i;

/** `url` must have passed `dealSchema`. */
export const getUrlHost = url => url.match(HTTPS_URL_PATTERN)[1].toLowerCase();

const createNullableLine = maxLength =>
  fields
    .line(maxLength)
    .transform(value => (value === '' ? null : value))
    .nullable()
    .default(null);

export const dealActivationSchema = yup.object({
  active: yup.boolean().required(),
});

export const dealSchema = dealActivationSchema.shape({
  cityId: fields.id().required({ code: 'city' }),
  title: fields.line(MAX_DEAL_TITLE_LENGTH).required(),
  provider: fields.line(MAX_PROVIDER_LENGTH).required(),
  discountText: fields.line(MAX_DISCOUNT_LENGTH).required(),
  code: createNullableLine(MAX_CODE_LENGTH).test(
    'codeOrUrl',
    { code: 'dealCodeOrUrl' },
    (code, { parent }) => Boolean(code || parent.url),
  ),
  url: createNullableLine(MAX_URL_LENGTH).matches(HTTPS_URL_PATTERN, {
    message: { code: 'dealUrl' },
  }),
  validUntil: fields
    .date()
    .required()
    .test(
      'maxDate',
      { code: 'date' },
      date => !date || date <= MAX_VALID_UNTIL,
    ),
});
