import { View } from 'react-native';

const CSS_DIRECTIONS = { horizontal: 'to right', vertical: 'to bottom' };

export const Gradient = ({ colors, direction, style, ...props }) => (
  <View
    style={[
      {
        backgroundImage: `linear-gradient(${CSS_DIRECTIONS[direction]}, ${colors.join(', ')})`,
      },
      style,
    ]}
    {...props}
  />
);
