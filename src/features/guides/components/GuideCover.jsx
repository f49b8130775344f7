import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CityCover } from '../../../components/CityCover';
import { COVER_SHEET_OVERLAP } from '../../../components/CoverSheet';
import { Scrim } from '../../../components/Gradient';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';

/** The scroll offset at which the cover's title reaches the header. */
export const COVER_COLLAPSE_OFFSET = 90;
const TITLE_TOP = 168;

export const GuideCover = ({ guide, title, subtitle, children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <CityCover city={guide.city} coverImage={guide.coverImage}>
      <Scrim height="70%" />
      <Row
        wrap
        align="flex-end"
        style={[styles.titleRow, { marginTop: TITLE_TOP + top / 2 }]}
      >
        <Column style={styles.titles}>
          <Text role="heading" variant="title" color="white" numberOfLines={2}>
            {title}
          </Text>
          <Text color="white">{subtitle}</Text>
        </Column>
        {children}
      </Row>
    </CityCover>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    paddingHorizontal: SPACE.gutter,
    paddingBottom: COVER_SHEET_OVERLAP + SPACE.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
