import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/theme';

export const InterestConfirmation = ({ interest, onRegisterAnother }) => {
  const { t } = useTranslation();
  const status = interest.openedAt ? 'opened' : 'waiting';
  const title = t(`stays.confirmation.${status}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Column gap="lg">
      <Card tone="success" style={styles.card}>
        <Icon name="checkmark-circle" size={48} color="success" />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text align="center">{t(`stays.confirmation.${status}.message`)}</Text>
      </Card>
      <Button
        variant="outline"
        label={t('stays.registerAnother')}
        onPress={onRegisterAnother}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACE.xl, borderRadius: RADIUS.lg },
});
