import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import staysPicture from '../../../assets/stays.png';
import {
  CoverHeader,
  useHeaderCollapse,
} from '../../../components/CoverHeader';
import { CoverSheet } from '../../../components/CoverSheet';
import { Screen, useContentPadding } from '../../../components/Screen';
import { InterestConfirmation } from '../components/InterestConfirmation';
import { InterestForm } from '../components/InterestForm';
import { InterestList } from '../components/InterestList';
import { StaysExplainer } from '../components/StaysExplainer';
import { findOpenedCity, useStayInterests } from '../store/useStayInterests';

const HEADER_COLLAPSE_OFFSET = 160;

export const Stays = ({ route }) => {
  const { t } = useTranslation();
  const interests = useStayInterests();
  const { paddingBottom } = useContentPadding();
  const [isCollapsed, scrollProps] = useHeaderCollapse(HEADER_COLLAPSE_OFFSET);
  const [newInterest, setNewInterest] = useState(null);
  const showForm = () => setNewInterest(null);

  return (
    <Screen>
      <CoverHeader title={t('stays.title')} isCollapsed={isCollapsed} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        {...scrollProps}
      >
        <View aria-hidden style={styles.pictureFrame}>
          <Image source={staysPicture} style={styles.picture} />
        </View>
        <CoverSheet gap="xl">
          <StaysExplainer openedCity={findOpenedCity(interests.data)} />
          <InterestList resource={interests} onWithdrawn={showForm} />
          {newInterest ? (
            <InterestConfirmation
              interest={newInterest}
              onRegisterAnother={showForm}
            />
          ) : (
            <InterestForm
              city={route.params?.city}
              onRegistered={setNewInterest}
            />
          )}
        </CoverSheet>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  pictureFrame: { aspectRatio: 6 / 5 },
  picture: { width: '100%', height: '100%' },
});
