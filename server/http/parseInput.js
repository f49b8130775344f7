import { yup } from '../../common/schemas/fields.js';
import { InputError } from './errors.js';

const MAX_DEPTH = 8;
const MAX_ENTRY_COUNT = 2500;
const ROOT_PATH = 'input';

// PostgreSQL rejects NUL and lone surrogates, and yup calls toString on any object it is given.
const assertStorable = (value, path = []) => {
  const rejectValue = code => {
    throw new InputError({ [path.join('.') || ROOT_PATH]: { code } });
  };
  if (
    typeof value === 'string' &&
    (value.includes('\0') || !value.isWellFormed())
  )
    rejectValue('invalidCharacters');
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_DEPTH) rejectValue('tooDeeplyNested');
  const entries = Object.entries(value);
  if (entries.length > MAX_ENTRY_COUNT) rejectValue('tooManyEntries');
  for (const [key, child] of entries) {
    if (key in Object.prototype) rejectValue('reservedKey');
    assertStorable(child, [...path, key]);
  }
};

/** Returns `input` cast by `schema`, without unknown keys. Throws an InputError. */
export const parseInput = (schema, input) => {
  assertStorable(input);
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
    });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const fields = {};
    for (const { path, errors } of error.inner.length > 0
      ? error.inner
      : [error]) {
      fields[path || ROOT_PATH] ??= errors[0];
    }
    throw new InputError(fields);
  }
};
