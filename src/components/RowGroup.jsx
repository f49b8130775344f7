import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Column } from './Layout';
import { SectionTitle } from './SectionTitle';
import { SPACE } from '../constants/theme';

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
