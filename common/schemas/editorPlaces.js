import {
  CATEGORIES_BY_SECTION,
  PLACE_TAGS,
  SECTIONS,
} from '../guideTaxonomy.js';
import { fields, yup } from './fields.js';
import { positionField } from './position.js';
import { createTextListField } from './textList.js';

export const MAX_CITY_DISTANCE_KM = 50;
export const MAX_SELECTION_COUNT = 200;
export const MAX_TIP_LENGTH = 240;
export const MAX_DESCRIPTION_LENGTH = 400;
// OpenStreetMap's limit for a tag value, so that every imported value fits its field.
export const MAX_TAG_VALUE_LENGTH = 255;
const MAX_GOOD_FOR_COUNT = 4;
const MAX_GOOD_FOR_LENGTH = 24;
const VENUE_SECTIONS = ['eatDrink', 'seeDo'];

const createOptionalLine = () => fields.line(MAX_TAG_VALUE_LENGTH).default('');

const requireToPublish = field =>
  field.when('status', {
    is: 'published',
    then: schema => schema.required({ code: 'requiredToPublish' }),
  });

/** In any other section the form hides `field`, so its value is replaced by its default. */
const restrictToSections = (sections, field) =>
  field.when('section', ([section], schema) =>
    sections.includes(section)
      ? schema
      : schema.transform(() => field.getDefault()),
  );

/** Returns the names of the fields that `place` needs before it can be published. */
export const listMissingFields = place =>
  ['tip', 'address'].filter(name => !place[name]);

export const hoursField = createOptionalLine();

const descriptionField = fields.paragraph(MAX_DESCRIPTION_LENGTH).default('');

const tagsField = yup
  .array(fields.choice(PLACE_TAGS).required())
  .max(PLACE_TAGS.length)
  .default([]);

const goodForField = createTextListField({
  separator: /[,;]/,
  maxCount: MAX_GOOD_FOR_COUNT,
  lengthMessage: { code: 'labelTooLong', max: MAX_GOOD_FOR_LENGTH },
});

export const placeSchema = yup.object({
  status: fields.choice(['draft', 'published']).required(),
  name: fields.line(MAX_TAG_VALUE_LENGTH).required(),
  localName: createOptionalLine(),
  section: fields.choice(SECTIONS).required(),
  category: yup
    .string()
    .required({ code: 'category' })
    .test(
      'inSection',
      { code: 'category' },
      (category, { parent: { section } }) =>
        !SECTIONS.includes(section) ||
        CATEGORIES_BY_SECTION[section].includes(category),
    ),
  tip: requireToPublish(fields.line(MAX_TIP_LENGTH).default('')),
  address: requireToPublish(createOptionalLine()),
  localAddress: createOptionalLine(),
  position: positionField,
  station: createOptionalLine(),
  neighborhoodId: restrictToSections(
    VENUE_SECTIONS,
    fields.id().nullable().default(null),
  ),
  tags: restrictToSections(VENUE_SECTIONS, tagsField),
  hours: restrictToSections(VENUE_SECTIONS, hoursField),
  character: restrictToSections(['neighborhood'], descriptionField),
  evening: restrictToSections(['neighborhood'], descriptionField),
  goodFor: restrictToSections(['neighborhood'], goodForField),
});

export const placeSelectionSchema = yup.object({
  placeIds: yup
    .array(fields.id().required())
    .min(1)
    .max(MAX_SELECTION_COUNT)
    .required(),
});
