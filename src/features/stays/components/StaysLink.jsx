import { useNavigation } from '@react-navigation/native';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { findOpenedCity, useStayInterests } from '../store/useStayInterests';

export const StaysLink = ({ city, style }) => {
  const navigation = useNavigation();
  const openedCity = findOpenedCity(useStayInterests().data);
  return (
    <Touchable
      style={style}
      onPress={() => navigation.navigate('Stays', { city })}
    >
      <Card tone="primary">
        <Row gap="md">
          <Icon name="home" size={22} />
          <Text style={styles.label}>
            <Trans
              i18nKey={openedCity ? 'stays.linkOpened' : 'stays.link'}
              components={{ bold: <Text variant="subheading" /> }}
            />
          </Text>
          <Icon name="chevron-forward" color="ink" />
        </Row>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({ label: { flex: 1 } });
