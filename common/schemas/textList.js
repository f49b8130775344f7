import { countCodePoints } from '../text.js';
import { yup } from './fields.js';

/**
 * An array of strings, which a form edits as one text split at `separator`. An item longer than
 * `lengthMessage.max` fails the whole field, because the form has no input for one item.
 */
export const createTextListField = ({ separator, maxCount, lengthMessage }) =>
  yup
    .array(yup.string().required())
    .transform(value =>
      typeof value === 'string'
        ? [...new Set(value.split(separator).map(item => item.trim()))].filter(
            Boolean,
          )
        : value,
    )
    .max(maxCount)
    .test('itemLength', lengthMessage, items =>
      items.every(
        item =>
          typeof item !== 'string' ||
          countCodePoints(item) <= lengthMessage.max,
      ),
    )
    .default([]);
