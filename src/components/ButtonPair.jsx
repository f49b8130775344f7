import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { Button } from './Button';
import { Row } from './Layout';

/** Two buttons of equal width. `secondary` and `primary` hold their props. */
export const ButtonPair = ({ secondary, primary }) => (
  <Row gap="md" align="stretch">
    <Button variant="outline" style={styles.button} {...secondary} />
    <Button style={styles.button} {...primary} />
  </Row>
);

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: SPACE.sm },
});
