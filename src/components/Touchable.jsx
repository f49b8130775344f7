import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with a role and pressed feedback. */
export const Touchable = ({ role = 'button', style, disabled, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
