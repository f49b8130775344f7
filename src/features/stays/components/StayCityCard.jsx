import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PROPERTY_TYPES } from '../../../../common/schemas/stays';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { confirmAction } from '../../../components/dialogs';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import { SPACE } from '../../../constants/theme';
import { formatDate } from '../../../i18n/formatDates';
import { formatCity, joinDetails } from '../../../i18n/formatText';
import { CityRow } from '../../trips/components/CityRow';
import { PROPERTY_ICONS } from '../propertyIcons';
import { announceOpening } from '../store/useStayCities';

const AnnounceButton = ({ city, waitingCount }) => {
  const { t } = useTranslation();
  const [sendAnnouncement, isAnnouncing] = useAction(async () => {
    await announceOpening(city.id);
    showToast(t('editorStays.queued'));
  });
  const confirmAnnouncement = async () => {
    const isConfirmed = await confirmAction({
      title: t('editorStays.confirmTitle', { city: city.name }),
      message: t('editorStays.confirmMessage', { count: waitingCount }),
      confirmLabel: t('editorStays.confirm', { count: waitingCount }),
      isDestructive: false,
    });
    if (isConfirmed) await sendAnnouncement();
  };
  return (
    <Button
      variant="soft"
      icon="megaphone-outline"
      label={t('editorStays.announce')}
      accessibilityHint={city.name}
      isCompact
      isLoading={isAnnouncing}
      requiresConnection
      onPress={confirmAnnouncement}
    />
  );
};

export const StayCityCard = ({ stayCity }) => {
  const { t } = useTranslation();
  const { city, ownerCount, waitingCount, propertyCounts, announcedAt } =
    stayCity;
  return (
    <Card testID="stay-city" gap="md" style={styles.card}>
      <Column gap="xs">
        <CityRow
          title={formatCity(city)}
          subtitle={joinDetails(
            t('editorStays.ownerCount', { count: ownerCount }),
            waitingCount > 0 &&
              t('editorStays.waitingCount', { count: waitingCount }),
          )}
          city={city}
        />
        <Row wrap>
          {PROPERTY_TYPES.filter(type => propertyCounts[type] > 0).map(type => (
            <Badge
              key={type}
              tone="neutral"
              icon={PROPERTY_ICONS[type]}
              label={t(`editorStays.propertyCounts.${type}`, {
                count: propertyCounts[type],
              })}
            />
          ))}
        </Row>
      </Column>
      {announcedAt !== null && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          message={t('editorStays.announced', {
            count: ownerCount - waitingCount,
            date: formatDate(announcedAt),
          })}
        />
      )}
      {waitingCount > 0 && (
        <AnnounceButton key={city.id} city={city} waitingCount={waitingCount} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingTop: SPACE.sm } });
