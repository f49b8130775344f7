import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { SIZE } from '../../../constants/theme';
import { useIsOnline } from '../../../services/connectivity';

/** Heads a list whose start is not loaded. Scrolling loads it; the button repeats a failed load. */
export const EarlierMessages = ({ isLoading, onLoad }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      {isOnline ? (
        <Button
          variant="plain"
          isCompact
          label={t('chat.loadEarlier')}
          isLoading={isLoading}
          onPress={onLoad}
        />
      ) : (
        <Text variant="caption" color="muted" align="center">
          {t('chat.earlierOffline')}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { minHeight: SIZE.control, justifyContent: 'center' },
});
