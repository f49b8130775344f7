import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { CityCover } from '../../../components/CityCover';
import { confirmAction } from '../../../components/dialogs';
import { Scrim } from '../../../components/Gradient';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAction } from '../../../components/useAction';
import { RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { useGuide } from '../store/useGuide';

export const CityCard = ({ city, subtitle, canRemove = true, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useGuide.useEntries(entries => entries[city.id]);

  const [removeGuide] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('guides.removeTitle', { city: city.name }),
      message: t('guides.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await useGuide.remove(city.id);
  });

  const storedBadge = (
    <Badge
      tone="overlay"
      icon="checkmark-circle"
      label={t('guides.onThisPhone')}
    />
  );
  return (
    <View style={style}>
      <Touchable
        aria-label={t('guides.open', { city: city.name })}
        accessibilityHint={subtitle}
        onPress={() => navigation.navigate('City', { cityId: city.id })}
      >
        <CityCover
          city={city}
          coverImage={entry?.data?.coverImage}
          style={styles.cover}
        >
          <Scrim />
          <View style={styles.caption}>
            <Text variant="heading" color="white" numberOfLines={2}>
              {city.name}
            </Text>
            <Text variant="caption" color="white" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
        </CityCover>
      </Touchable>
      {Boolean(entry?.savedAt) &&
        (canRemove ? (
          <Touchable
            aria-label={t('guides.removeLabel', { city: city.name })}
            onPress={removeGuide}
            style={styles.badge}
          >
            {storedBadge}
          </Touchable>
        ) : (
          <View style={styles.badge}>{storedBadge}</View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    minHeight: 224,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.lg,
  },
  caption: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingBottom: 14 },
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    left: SPACE.sm,
    maxWidth: '94%',
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
  },
});
