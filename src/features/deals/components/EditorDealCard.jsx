import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { showErrorToast } from '../../../components/Toast';
import { SPACE } from '../../../constants/theme';
import { formatDate } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { CityRow } from '../../trips/components/CityRow';
import { showDealMenu } from '../dealMenu';
import { hasExpired } from '../store/useUnexpired';

const STATUS_TONES = {
  live: 'success',
  inactive: 'neutral',
  expired: 'notice',
};

const getStatus = deal => {
  if (hasExpired(deal)) return 'expired';
  return deal.active ? 'live' : 'inactive';
};

export const EditorDealCard = ({ deal }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getStatus(deal);
  const editDeal = () => navigation.navigate('DealForm', { deal });
  return (
    <Card testID="editor-deal" gap="xs" style={styles.card}>
      <CityRow
        title={deal.title}
        subtitle={joinDetails(deal.city.name, deal.provider, deal.discountText)}
        city={deal.city}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            color="muted"
            label={t('editorDeals.menuLabel', { title: deal.title })}
            style={styles.menuButton}
            onPress={() =>
              showDealMenu({ deal, onEdit: editDeal }).catch(showErrorToast)
            }
          />
        }
        onPress={editDeal}
      />
      <Row wrap>
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`editorDeals.status.${status}`, {
            date: formatDate(deal.validUntil),
          })}
        />
        <Badge
          icon="ticket-outline"
          label={t('editorDeals.redemptionCount', {
            count: deal.redemptionCount,
          })}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.sm },
  menuButton: { marginHorizontal: -SPACE.sm },
});
