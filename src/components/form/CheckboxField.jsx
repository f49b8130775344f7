import { useController } from 'react-hook-form';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

export const CheckboxField = ({ control, name, label, description }) => {
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);
  return (
    <FieldFrame error={fieldState.error}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={label}
        accessibilityHint={description}
        onPress={() => field.onChange(!isChecked)}
      >
        <Card tone="primary">
          <Row gap="md">
            <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={28} />
            <Column fill>
              <Text variant="subheading">{label}</Text>
              {description && (
                <Text variant="caption" color="muted">
                  {description}
                </Text>
              )}
            </Column>
          </Row>
        </Card>
      </Touchable>
    </FieldFrame>
  );
};
