import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { foldText } from '../../../../common/text';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { FieldFrame, PickerBox } from '../../../components/form/FieldFrame';
import { Column } from '../../../components/Layout';
import { SearchInput } from '../../../components/SearchInput';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';

const MIN_SEARCHABLE_COUNT = 9;
const MAX_SHOWN_COUNT = 30;

const OptionSheet = ({ title, options, value, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const queryKey = foldText(query);
  const matches = options.filter(option =>
    foldText(option.label).includes(queryKey),
  );
  return (
    <Sheet title={title} isTall={isSearchable} onClose={onClose}>
      {isSearchable && (
        <SearchInput
          label={t('editor.select.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Column role="radiogroup" aria-label={title} gap="sm">
        {matches.slice(0, MAX_SHOWN_COUNT).map(option => (
          <ChoiceRow
            key={option.value}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </Column>
      {matches.length === 0 && (
        <Text color="muted">{t('editor.select.noResults', { query })}</Text>
      )}
      {matches.length > MAX_SHOWN_COUNT && (
        <Text color="muted">{t('editor.select.more')}</Text>
      )}
    </Sheet>
  );
};

/** One of many `options`, each `{ value, label, description? }`, chosen in a sheet. */
export const SelectField = ({
  control,
  name,
  label,
  hint,
  icon,
  options,
  onSelect,
}) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find(option => option.value === field.value)?.label;

  const selectValue = value => {
    setIsOpen(false);
    if (value === field.value) return;
    field.onChange(value);
    onSelect?.(value);
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text }}
        onPress={() => setIsOpen(true)}
      >
        <PickerBox
          icon={icon}
          text={text}
          placeholder={t('editor.select.placeholder')}
          hasError={fieldState.invalid}
        />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};
