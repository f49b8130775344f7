import { StyleSheet } from 'react-native';
import { CityCover } from '../../../components/CityCover';
import { ListRow } from '../../../components/ListRow';
import { RADIUS } from '../../../constants/theme';

export const THUMBNAIL_SIZE = 56;

/** A ListRow with the name and cover of `city`. */
export const CityRow = ({ city, ...rowProps }) => (
  <ListRow
    title={city.name}
    leading={
      <CityCover
        key={city.id}
        city={city}
        size="small"
        style={styles.thumbnail}
      />
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.md,
  },
});
