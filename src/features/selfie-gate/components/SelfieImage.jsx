import { Image, StyleSheet } from 'react-native';

/** Uses React Native's Image, which does not cache a file or data URI on disk. `device.Image` would. */
export const SelfieImage = ({ uri, label }) => (
  <Image
    accessible
    aria-label={label}
    source={{ uri }}
    resizeMode="cover"
    style={StyleSheet.absoluteFill}
  />
);
