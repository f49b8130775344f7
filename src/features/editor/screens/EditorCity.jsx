import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ButtonPair } from '../../../components/ButtonPair';
import {
  CoverHeader,
  useHeaderCollapse,
} from '../../../components/CoverHeader';
import { CoverSheet } from '../../../components/CoverSheet';
import { Notice, OfflineBanner } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useAction } from '../../../components/useAction';
import { useIsOnline } from '../../../services/connectivity';
import { logUnexpectedError } from '../../../services/ServiceError';
import {
  COVER_COLLAPSE_OFFSET,
  GuideCover,
} from '../../guides/components/GuideCover';
import { useGuide } from '../../guides/store/useGuide';
import {
  confirmDeleteCity,
  confirmUnfeature,
  featureCity,
} from '../cityActions';
import { GuideChecklist } from '../components/GuideChecklist';
import { GuideStatusBadge } from '../components/GuideTile';
import { withEditorCity } from '../components/withEditorCity';
import { useEditorCity } from '../store/useEditorCities';
import { useEditorPlaces } from '../store/useEditorPlaces';

export const EditorCity = withEditorCity(({ city, navigation }) => {
  const { t } = useTranslation();
  const [isCollapsed, scrollProps] = useHeaderCollapse(COVER_COLLAPSE_OFFSET);
  const isOnline = useIsOnline();

  // A preview stores the guide on the phone, where a draft would stay readable after sign-out.
  useEffect(() => {
    if (city.featured) return undefined;
    return () => {
      useGuide.remove(city.id).catch(logUnexpectedError);
    };
  }, [city.id, city.featured]);

  const [toggleFeatured, isToggling] = useAction(() =>
    city.featured ? confirmUnfeature(city) : featureCity(city),
  );
  const [removeCity] = useAction(async () => {
    if (!(await confirmDeleteCity(city))) return;
    navigation.goBack();
    await Promise.all(
      [useEditorCity, useEditorPlaces, useGuide].map(cache =>
        cache.remove(city.id),
      ),
    );
  });

  return (
    <Screen
      footer={
        <ButtonPair
          secondary={{
            label: t('editor.city.preview'),
            requiresConnection: true,
            onPress: () => navigation.navigate('City', { cityId: city.id }),
          }}
          primary={{
            label: t(`editor.city.${city.featured ? 'unfeature' : 'feature'}`),
            variant: city.featured ? 'soft' : 'primary',
            isLoading: isToggling,
            requiresConnection: true,
            onPress: toggleFeatured,
          }}
        />
      }
    >
      <CoverHeader
        title={city.name}
        isCollapsed={isCollapsed}
        actions={[
          {
            icon: 'trash-outline',
            label: t('editor.city.delete'),
            disabled: !isOnline,
            onPress: removeCity,
          },
        ]}
      />
      <ScrollView {...scrollProps}>
        <GuideCover guide={{ city }} title={city.name} subtitle={city.country}>
          <GuideStatusBadge city={city} style={styles.badge} />
        </GuideCover>
        <CoverSheet gap="md">
          <OfflineBanner />
          {city.featured && (
            <Notice
              tone="success"
              icon="checkmark-circle"
              message={t('editor.city.live')}
            />
          )}
          <GuideChecklist city={city} />
        </CoverSheet>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-end' } });
