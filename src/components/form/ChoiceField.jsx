import { useController } from 'react-hook-form';
import { Chip } from '../Chip';
import { ChoiceRow } from '../ChoiceRow';
import { Column, Row } from '../Layout';
import { FieldFrame } from './FieldFrame';

/** One of `options`, each `{ value, label, description?, icon? }`, as tall rows or, if `isCompact`, as chips. */
export const ChoiceField = ({
  control,
  name,
  label,
  hint,
  options,
  isCompact,
}) => {
  const { field, fieldState } = useController({ control, name });
  const buildOptionProps = option => ({
    label: option.label,
    icon: option.icon,
    isSelected: option.value === field.value,
    onPress: () => field.onChange(option.value),
  });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error}
      isTall={!isCompact}
    >
      {isCompact ? (
        <Row role="radiogroup" aria-label={label} wrap>
          {options.map(option => (
            <Chip
              key={option.value}
              role="radio"
              {...buildOptionProps(option)}
            />
          ))}
        </Row>
      ) : (
        <Column role="radiogroup" aria-label={label} gap="sm">
          {options.map(option => (
            <ChoiceRow
              key={option.value}
              description={option.description}
              {...buildOptionProps(option)}
            />
          ))}
        </Column>
      )}
    </FieldFrame>
  );
};
