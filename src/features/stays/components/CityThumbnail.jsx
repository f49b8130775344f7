import { StyleSheet } from 'react-native';
import { CityCover } from '../../../components/CityCover';
import { RADIUS, SIZE } from '../../../constants/theme';

export const CityThumbnail = ({ city }) => (
  <CityCover city={city} size="small" style={styles.cover} />
);

const styles = StyleSheet.create({
  cover: { width: SIZE.control, height: SIZE.control, borderRadius: RADIUS.md },
});
