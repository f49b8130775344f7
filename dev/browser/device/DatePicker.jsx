import { View } from 'react-native';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** A transparent date input over `children`. */
export const DatePicker = ({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  children,
}) => (
  <View>
    {children}
    <input
      type="date"
      aria-label={label}
      value={value ?? ''}
      min={minimumDate}
      max={maximumDate ?? '9999-12-31'}
      onClick={event => event.target.showPicker()}
      onChange={event => onChange(event.target.value || null)}
      style={INPUT_STYLE}
    />
  </View>
);
