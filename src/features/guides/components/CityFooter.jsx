import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SPACE } from '../../../constants/theme';
import { useIsMember } from '../../../services/session';
import { GuideCredits } from './GuideCredits';

export const CityFooter = memo(({ guide: { city, places } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="lg">
      {useIsMember() && (
        <Card gap={null} style={styles.links}>
          <ListRow
            icon="pricetags"
            title={t('city.deals', { city: city.name })}
            onPress={() => navigation.navigate('CityDeals', { city })}
          />
          <ListRow
            icon="home"
            title={t('city.stays')}
            onPress={() => navigation.navigate('Stays', { city })}
          />
        </Card>
      )}
      <GuideCredits places={places} />
    </Column>
  );
});

const styles = StyleSheet.create({ links: { paddingVertical: SPACE.xs } });
