import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { FONTS } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import { describeOpeningStatus } from '../formatPlace';

export const OpeningStatus = ({
  schedule,
  cityMinute,
  suffix,
  variant = 'caption',
  color = 'muted',
}) => {
  const status = describeOpeningStatus(schedule, cityMinute);
  return (
    <Text variant={variant} color={color}>
      {status.label && (
        <Text variant={variant} color={status.color} style={styles.label}>
          {status.label}
        </Text>
      )}
      {joinDetails(status.detail, suffix)}
    </Text>
  );
};

const styles = StyleSheet.create({ label: { fontFamily: FONTS.bold } });
