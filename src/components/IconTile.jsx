import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../constants/theme';
import { Icon } from './Icon';

/** An icon on a tinted rounded square. `tone` is a color token that has a `<tone>Tint` token. */
export const IconTile = memo(({ icon, tone = 'primary', size = 44 }) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[`${tone}Tint`],
        },
      ]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.46)} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
