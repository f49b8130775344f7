import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { SectionTitle } from '../../../components/SectionTitle';
import { SPACE } from '../../../constants/theme';

/** List rows in one card. `notice` lies between the title and the card. */
export const RowGroup = ({ title, notice, children }) => (
  <Column gap="sm">
    {title && <SectionTitle title={title} />}
    {notice}
    <Card gap={null} style={styles.card}>
      {children}
    </Card>
  </Column>
);

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.sm } });
