import { StyleSheet } from 'react-native';
import { SIZE } from '../constants/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TextButton = ({ label, onPress, ...props }) => (
  <Touchable onPress={() => onPress()} style={styles.textButton} {...props}>
    <Text variant="label" color="primary">
      {label}
    </Text>
  </Touchable>
);

/** `action` holds the props of an optional TextButton. */
export const SectionTitle = ({ title, action }) => (
  <Row justify="space-between">
    <Text role="heading" variant="subheading" style={styles.title}>
      {title}
    </Text>
    {action && <TextButton {...action} />}
  </Row>
);

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  textButton: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
