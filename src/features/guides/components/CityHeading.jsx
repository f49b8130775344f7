import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { createStyles, SPACE } from '../../../constants/theme';
import { formatClock } from '../formatPlace';
import { GuideCover } from './GuideCover';

export const CityHeading = memo(({ guide, cityMinute }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: cityId, name, country } = guide.city;
  return (
    <GuideCover
      guide={guide}
      title={name}
      subtitle={t('city.localTime', { country, time: formatClock(cityMinute) })}
    >
      <Button
        variant="plain"
        isCompact
        icon="shield-checkmark"
        label={t('essentials.title')}
        onPress={() => navigation.navigate('Essentials', { cityId })}
        style={styles.essentials}
      />
    </GuideCover>
  );
});

const useStyles = createStyles(colors => ({
  essentials: { paddingHorizontal: SPACE.lg, backgroundColor: colors.surface },
}));
