import LinearGradient from 'react-native-linear-gradient';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 } };

export const Gradient = ({ direction, ...props }) => (
  <LinearGradient start={START_POINT} end={END_POINTS[direction]} {...props} />
);
