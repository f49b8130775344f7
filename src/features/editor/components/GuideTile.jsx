import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { CityCover } from '../../../components/CityCover';
import { Scrim } from '../../../components/Gradient';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';

export const GuideStatusBadge = ({ city, style }) => {
  const { t } = useTranslation();
  return (
    <Badge
      tone={city.featured ? 'overlay' : 'white'}
      icon={city.featured ? 'star' : 'create'}
      label={t(city.featured ? 'editor.city.featured' : 'editor.city.draft')}
      style={style}
    />
  );
};

export const GuideTile = ({ city, onPress }) => {
  const { t } = useTranslation();
  const details = joinDetails(
    city.country,
    t('editor.counts.published', { count: city.publishedCount }),
    city.draftCount > 0 &&
      t('editor.counts.drafts', { count: city.draftCount }),
  );
  return (
    <Touchable
      aria-label={t('editor.console.editCity', { city: city.name })}
      accessibilityHint={details}
      onPress={onPress}
    >
      <CityCover city={city} style={styles.cover}>
        <Scrim height="70%" />
        <GuideStatusBadge city={city} style={styles.badge} />
        <Column style={styles.caption}>
          <Text variant="heading" color="white" numberOfLines={1}>
            {city.name}
          </Text>
          <Text variant="caption" color="white">
            {details}
          </Text>
        </Column>
      </CityCover>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cover: {
    minHeight: 164,
    justifyContent: 'space-between',
    borderRadius: RADIUS.lg,
  },
  badge: { margin: SPACE.md },
  caption: { padding: SPACE.lg },
});
