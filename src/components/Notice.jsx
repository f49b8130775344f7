import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { RADIUS, SPACE, useColors } from '../constants/theme';
import { formatError } from '../i18n/formatText';
import { useIsOnline } from '../services/connectivity';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** `tone` is a color token that has a tint. */
export const Notice = ({
  message,
  icon = 'information-circle-outline',
  tone = 'notice',
  style,
  ...props
}) => {
  const colors = useColors();
  return (
    <Row
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
      {...props}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text
        variant="caption"
        color={tone === 'primary' ? 'ink' : tone}
        style={styles.message}
      >
        {message}
      </Text>
    </Row>
  );
};

export const ErrorNotice = ({ error, style }) => {
  const message = error ? formatError(error) : null;
  // The alert role announces nothing on a phone.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    message && (
      <Notice
        role="alert"
        tone="error"
        icon="alert-circle-outline"
        message={message}
        style={style}
      />
    )
  );
};

export const OfflineBanner = ({ message, style }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Notice
      role="status"
      icon="cloud-offline-outline"
      message={message ?? t('common.offline')}
      style={style}
    />
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 9,
    borderRadius: RADIUS.sm,
  },
  message: { flex: 1 },
});
