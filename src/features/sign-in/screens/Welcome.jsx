import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import mark from '../../../assets/mark.png';
import lisbonPoster from '../../../assets/poster-lisbon.png';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CoverSheet } from '../../../components/CoverSheet';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Screen, useBottomInset } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { createStyles, FONTS, RADIUS, SPACE } from '../../../constants/theme';
import { useStoredGuides } from '../../guides/store/useGuide';

export const Welcome = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const hasStoredGuides = useStoredGuides().length > 0;
  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.poster}>
          <Image source={lisbonPoster} style={styles.posterImage} />
        </View>
        <CoverSheet gap="xl" style={{ paddingBottom: bottomInset + SPACE.xxl }}>
          <Column gap="sm">
            <View style={styles.markFrame}>
              <Image source={mark} style={styles.mark} />
            </View>
            <Text
              role="heading"
              variant="title"
              align="center"
              style={styles.name}
            >
              {t('common.appName')}
            </Text>
            <Text variant="lead" color="muted" align="center">
              {t('welcome.tagline')}
            </Text>
          </Column>
          <Card tone="primary">
            <Row gap="md">
              <Icon name="shield-checkmark" size={28} />
              <Column fill>
                <Text>
                  <Text style={styles.emphasis}>{t('welcome.womenOnly')}</Text>{' '}
                  {t('welcome.selfieRule')}
                </Text>
              </Column>
            </Row>
          </Card>
          <Column gap="md">
            <Button
              label={t('welcome.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
            {hasStoredGuides && (
              <Button
                variant="outline"
                icon="map-outline"
                label={t('welcome.storedGuides')}
                onPress={() => navigation.navigate('GuideLibrary')}
              />
            )}
            <Text variant="caption" color="muted" align="center">
              {t('welcome.newHere')}
            </Text>
          </Column>
        </CoverSheet>
      </ScrollView>
    </Screen>
  );
};

const useStyles = createStyles(colors => ({
  content: { flexGrow: 1 },
  poster: { flexGrow: 1, minHeight: 220 },
  posterImage: { position: 'absolute', width: '100%', height: '100%' },
  markFrame: {
    alignSelf: 'center',
    marginTop: -60,
    padding: SPACE.xs,
    borderRadius: RADIUS.lg - 3,
    backgroundColor: colors.background,
  },
  mark: { width: 72, height: 72 },
  name: { fontSize: 34, lineHeight: 40 },
  emphasis: { fontFamily: FONTS.bold },
}));
