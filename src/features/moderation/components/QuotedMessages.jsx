import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS, SPACE } from '../../../constants/theme';
import { formatRelativeDay, formatTime } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';

export const QuotedMessages = ({ messages, targetName }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm">
      <SectionTitle title={t('moderation.quotes.title')} />
      <Text variant="caption" color="muted">
        {t(
          messages.length > 0
            ? 'moderation.quotes.hint'
            : 'moderation.quotes.empty',
        )}
      </Text>
      {messages.map(({ sequenceNo, isFromTarget, body, hasImage, sentAt }) => (
        <Column
          key={sequenceNo}
          style={[
            styles.bubble,
            isFromTarget ? styles.targetBubble : styles.reporterBubble,
          ]}
        >
          <Text variant="caption" color="muted">
            {joinDetails(
              isFromTarget ? targetName : t('moderation.quotes.reporter'),
              formatRelativeDay(sentAt),
              formatTime(sentAt),
            )}
          </Text>
          {hasImage && (
            <Text color="muted">{t('moderation.quotes.photo')}</Text>
          )}
          {body !== '' && <Text>{body}</Text>}
        </Column>
      ))}
    </Column>
  );
};

const useStyles = createStyles(colors => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  targetBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACE.xs,
    backgroundColor: colors.primaryTint,
  },
  reporterBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACE.xs,
    backgroundColor: colors.field,
  },
}));
