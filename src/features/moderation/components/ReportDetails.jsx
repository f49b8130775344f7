import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { formatCity, joinDetails } from '../../../i18n/formatText';
import { ProfilePhoto } from '../../profile/components/ProfilePhoto';
import { REASON_ICONS } from '../../safety/reasonIcons';
import { formatTargetName } from '../formatTarget';
import { ActionRow } from './ActionRow';
import { QuotedMessages } from './QuotedMessages';
import { ReportBadges } from './ReportBadges';
import { TargetAvatar } from './TargetAvatar';

const TargetProfile = ({ target }) => {
  const { t } = useTranslation();
  const { profile } = target;
  return (
    <Card gap="md">
      <Row gap="lg">
        {profile ? (
          <ProfilePhoto member={profile} />
        ) : (
          <TargetAvatar target={target} />
        )}
        <Column fill>
          <Text variant="heading">{formatTargetName(target)}</Text>
          <Text variant="caption" color="muted">
            {profile ? formatCity(profile.homeCity) : t('moderation.noProfile')}
          </Text>
        </Column>
      </Row>
      {Boolean(profile?.bio) && <Text>{profile.bio}</Text>}
    </Card>
  );
};

export const ReportDetails = ({ report }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { target, note, otherReports, actions } = report;
  return (
    <>
      {report.hasRejoined && <Notice message={t('moderation.rejoined')} />}
      <TargetProfile target={target} />
      <Column gap="sm">
        <SectionTitle title={t('moderation.reasonAndNote')} />
        <ReportBadges report={report} />
        <Text color={note ? 'ink' : 'muted'}>
          {note || t('moderation.noNote')}
        </Text>
      </Column>
      {report.source === 'chat' && (
        <QuotedMessages
          messages={report.quotedMessages}
          targetName={formatTargetName(target)}
        />
      )}
      {report.source === 'selfie' && (
        <Notice
          tone="primary"
          icon="camera-outline"
          message={t('moderation.selfieHint')}
        />
      )}
      {otherReports.length > 0 && (
        <RowGroup title={t('moderation.otherReports')}>
          {otherReports.map(({ id, reason, state, createdAt }) => (
            <ListRow
              key={id}
              icon={REASON_ICONS[reason]}
              title={t(`reportReasons.${reason}.name`)}
              subtitle={joinDetails(
                t(`moderation.states.${state}`),
                formatRelativeDay(createdAt),
              )}
              onPress={() => navigation.push('ReportReview', { reportId: id })}
            />
          ))}
        </RowGroup>
      )}
      {actions.length > 0 && (
        <RowGroup title={t('moderation.record')}>
          {actions.map(entry => (
            <ActionRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      )}
    </>
  );
};
