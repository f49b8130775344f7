import { FACT_TOPICS, PHONE_KINDS } from '../guideTaxonomy.js';
import { MIN_CITY_QUERY_LENGTH } from '../limits.js';
import { foldText } from '../text.js';
import { fields, yup } from './fields.js';
import { positionField } from './position.js';
import { createTextListField } from './textList.js';

export const MAX_INTRODUCTION_LENGTH = 600;
export const MAX_ESSENTIAL_TEXT_LENGTH = 400;
export const MAX_ESSENTIAL_COUNT = 20;
const MAX_NAME_LENGTH = 80;
const MAX_PHRASE_LENGTH = 160;
const MAX_PHONE_NUMBER_LENGTH = 24;
const MAX_SOURCE_LENGTH = 300;
const MAX_SOURCE_COUNT = 6;
const REVISION_LENGTH = 32;
const YEAR_RANGE = { min: 1990, max: 2100 };
const INVALID_YEAR = { code: 'year' };

export const cityDetailsSchema = yup.object({
  name: fields
    .line(MAX_NAME_LENGTH)
    .required()
    .test(
      'searchable',
      { code: 'cityNameTooShort', min: MIN_CITY_QUERY_LENGTH },
      name => !name || foldText(name).length >= MIN_CITY_QUERY_LENGTH,
    ),
  localName: fields.line(MAX_NAME_LENGTH).default(''),
  region: fields.line(MAX_NAME_LENGTH).default(''),
  countryCode: yup
    .string()
    .required()
    .matches(/^[A-Z]{2}$/, { excludeEmptyString: true }),
  timeZone: fields.line(MAX_NAME_LENGTH).required(),
  position: positionField,
});

export const introductionSchema = yup.object({
  introduction: fields.paragraph(MAX_INTRODUCTION_LENGTH).defined(),
  coverId: fields.id().nullable().defined(),
});

const sourcesField = createTextListField({
  separator: '\n',
  maxCount: MAX_SOURCE_COUNT,
  lengthMessage: { code: 'sourceTooLong', max: MAX_SOURCE_LENGTH },
});

/** The item schema of each list in a guide's Essentials. */
export const ESSENTIAL_SCHEMAS = {
  phones: yup.object({
    kind: fields.choice(PHONE_KINDS).required(),
    label: fields.line(MAX_NAME_LENGTH).required(),
    number: fields
      .line(MAX_PHONE_NUMBER_LENGTH)
      .required()
      .matches(/^[+#]?\d[\d -]*\d$/, {
        message: { code: 'phoneNumber' },
        excludeEmptyString: true,
      }),
    note: fields.line(MAX_ESSENTIAL_TEXT_LENGTH).default(''),
    sources: sourcesField,
  }),
  facts: yup.object({
    topic: fields.choice(FACT_TOPICS).required(),
    title: fields.line(MAX_NAME_LENGTH).required(),
    text: fields.paragraph(MAX_ESSENTIAL_TEXT_LENGTH).required(),
    localText: fields.line(MAX_PHRASE_LENGTH),
    year: yup
      .number()
      .transform((value, originalValue) =>
        String(originalValue).trim() === '' ? undefined : value,
      )
      .typeError(INVALID_YEAR)
      .integer(INVALID_YEAR)
      .min(YEAR_RANGE.min, INVALID_YEAR)
      .max(YEAR_RANGE.max, INVALID_YEAR),
    sources: sourcesField,
  }),
  phrases: yup.object({
    english: fields.line(MAX_PHRASE_LENGTH).required(),
    local: fields.line(MAX_PHRASE_LENGTH).required(),
    pronunciation: fields.line(MAX_PHRASE_LENGTH),
  }),
};

export const driverPhraseSchema = yup.object({
  driverPhrase: fields.line(MAX_PHRASE_LENGTH).defined(),
});

const createListField = listName =>
  yup
    .array(ESSENTIAL_SCHEMAS[listName].required())
    .max(MAX_ESSENTIAL_COUNT)
    .required();

export const essentialsSchema = driverPhraseSchema.shape({
  phones: createListField('phones'),
  facts: createListField('facts'),
  phrases: createListField('phrases'),
  revision: fields.line(REVISION_LENGTH).required(),
});
