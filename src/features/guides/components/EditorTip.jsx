import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

export const EditorTip = ({ tip }) => {
  const { t } = useTranslation();
  return (
    <Card tone="primary" gap="xs">
      <Text variant="captionStrong" color="primary">
        {t('place.tip')}
      </Text>
      <Text variant="lead">{tip}</Text>
    </Card>
  );
};
