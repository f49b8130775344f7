import { MAX_ESSENTIAL_TEXT_LENGTH } from '../../../common/schemas/editorCities';
import { FACT_ICONS, PHONE_ICONS } from '../guides/appearance';

const LONG_TEXT = { multiline: true, counterMax: MAX_ESSENTIAL_TEXT_LENGTH };
const SOURCES_FIELD = {
  name: 'sources',
  isOptional: true,
  multiline: true,
  autoCapitalize: 'none',
  autoCorrect: false,
};

/** How each list of Essentials appears as a row and as a form. */
export const ESSENTIAL_LISTS = {
  phones: {
    buildRowProps: phone => ({
      icon: PHONE_ICONS[phone.kind],
      title: phone.label,
      subtitle: phone.number,
    }),
    choiceField: { name: 'kind', icons: PHONE_ICONS },
    textFields: [
      { name: 'label' },
      { name: 'number', inputMode: 'tel' },
      { name: 'note', ...LONG_TEXT },
      SOURCES_FIELD,
    ],
  },
  facts: {
    buildRowProps: fact => ({
      icon: FACT_ICONS[fact.topic],
      tone: 'blue',
      title: fact.title,
      subtitle: fact.text,
    }),
    choiceField: { name: 'topic', icons: FACT_ICONS },
    textFields: [
      { name: 'title' },
      { name: 'text', ...LONG_TEXT },
      { name: 'localText', isOptional: true },
      { name: 'year', isOptional: true, inputMode: 'numeric' },
      SOURCES_FIELD,
    ],
  },
  phrases: {
    buildRowProps: phrase => ({
      icon: 'chatbubble-ellipses',
      tone: 'violet',
      title: phrase.english,
      subtitle: phrase.local,
    }),
    textFields: [
      { name: 'english' },
      { name: 'local', autoCorrect: false },
      { name: 'pronunciation', isOptional: true, autoCorrect: false },
    ],
  },
};

/** Returns the form values for `item` of the list `listName`, or for a new item. */
export const buildEssentialValues = (listName, item = {}) => {
  const { choiceField, textFields } = ESSENTIAL_LISTS[listName];
  const values = { ...item, sources: item.sources?.join('\n') };
  return Object.fromEntries(
    [choiceField, ...textFields]
      .filter(Boolean)
      .map(({ name }) => [name, String(values[name] ?? '')]),
  );
};

/**
 * Replaces `originalItem` in `items` with `newItems`. Items have no ids and another editor can move
 * or change them, so the original is found by value; if it is absent, `newItems` are appended.
 */
export const replaceItem = (items, originalItem, newItems) => {
  const index = items.findIndex(
    item => JSON.stringify(item) === JSON.stringify(originalItem),
  );
  return index === -1
    ? [...items, ...newItems]
    : [...items.slice(0, index), ...newItems, ...items.slice(index + 1)];
};
