import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';

/** Two buttons of equal width. `secondary` and `primary` hold their props. */
export const ButtonPair = ({ secondary, primary }) => (
  <Row gap="md" align="stretch">
    <Button variant="outline" style={styles.button} {...secondary} />
    <Button style={styles.button} {...primary} />
  </Row>
);

const styles = StyleSheet.create({ button: { flex: 1 } });
