import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, SPACE } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import { PlaceSummary } from './PlaceSummary';

export const CandidateRow = memo(
  ({ candidate, isSelected, disabled, onToggle }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const facts = joinDetails(
      candidate.hasHours && t('editor.candidates.hasHours'),
      ...candidate.tags.map(tag => t(`tags.${tag}`)),
    );
    return (
      <Touchable
        testID="candidate-row"
        role="checkbox"
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onToggle(candidate.id)}
        style={styles.row}
      >
        <Column fill>
          <PlaceSummary place={candidate}>
            {facts !== '' && (
              <Text variant="caption" color="success">
                {facts}
              </Text>
            )}
            {candidate.address === '' && (
              <Text variant="caption" color="notice">
                {t('editor.places.missing.address')}
              </Text>
            )}
          </PlaceSummary>
        </Column>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'outline'}
          size={28}
        />
      </Touchable>
    );
  },
);

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
