import * as yup from 'yup';
import { isCalendarDate } from '../dates.js';
import { countCodePoints } from '../text.js';

// A validation message is `{ code, ...values }`; the app translates `validation.<code>`.
const INVALID = { code: 'invalid' };
const REQUIRED = { code: 'required' };

yup.setLocale({
  mixed: {
    default: INVALID,
    defined: REQUIRED,
    notNull: REQUIRED,
    notType: INVALID,
    oneOf: INVALID,
    required: REQUIRED,
  },
  string: { email: { code: 'email' }, matches: INVALID, url: INVALID },
  number: {
    integer: INVALID,
    min: ({ min }) => ({ code: 'tooSmall', min }),
    max: ({ max }) => ({ code: 'tooLarge', max }),
  },
  array: {
    min: ({ min }) => ({ code: 'tooFew', min }),
    max: ({ max }) => ({ code: 'tooMany', max }),
  },
});

// Schemas import yup from this module, so that the locale is set before they are built.
export { yup };

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** yup runs transforms before its type check, so `transformText` is applied to strings only. */
export const createTextTransform = transformText => value =>
  typeof value === 'string' ? transformText(value) : value;

const createTextField = (maxLength, normalizeWhitespace) =>
  yup
    .string()
    .transform(
      createTextTransform(text =>
        normalizeWhitespace(text.normalize('NFC')).trim(),
      ),
    )
    .test(
      'maxLength',
      { code: 'tooLong', max: maxLength },
      value => !value || countCodePoints(value) <= maxLength,
    );

/** Field builders, named like yup's own. Lengths count code points. */
export const fields = {
  id: () => yup.string().matches(UUID_PATTERN),
  line: maxLength =>
    createTextField(maxLength, text => text.replace(/\s+/g, ' ')),
  paragraph: maxLength =>
    createTextField(maxLength, text => text.replace(/\r\n?/g, '\n')),
  choice: values => yup.string().oneOf(values),
  date: () =>
    yup
      .string()
      .test(
        'calendarDate',
        { code: 'date' },
        value => value == null || isCalendarDate(value),
      ),
};
