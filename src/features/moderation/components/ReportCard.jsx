import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/theme';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { formatTargetName } from '../formatTarget';
import { ReportBadges } from './ReportBadges';
import { TargetAvatar } from './TargetAvatar';

export const ReportCard = ({ report }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ReportReview', { reportId: report.id })
      }
      style={styles.card}
    >
      <Card gap="md">
        <Row gap="md">
          <TargetAvatar target={report.target} />
          <Column fill>
            <Text variant="subheading">{formatTargetName(report.target)}</Text>
            <Text variant="caption" color="muted">
              {joinDetails(
                t(`moderation.sources.${report.source}`),
                formatRelativeDay(report.createdAt),
              )}
            </Text>
          </Column>
          <Icon name="chevron-forward" color="muted" />
        </Row>
        {report.note !== '' && <Text numberOfLines={2}>{report.note}</Text>}
        <ReportBadges report={report} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({ card: { marginBottom: SPACE.md } });
