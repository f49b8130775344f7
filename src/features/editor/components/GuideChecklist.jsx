import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/formatText';

const listSteps = (city, t) => {
  const formatCount = (name, count) => t(`editor.counts.${name}`, { count });
  const { phones, facts, phrases } = city.essentials;
  return [
    {
      routeName: 'EditorCandidates',
      icon: 'albums',
      tone: 'amber',
      subtitle: formatCount('candidates', city.candidateCount),
      isDone: city.draftCount + city.publishedCount > 0,
    },
    {
      routeName: 'EditorPlaces',
      icon: 'location',
      subtitle: joinDetails(
        formatCount('published', city.publishedCount),
        formatCount('drafts', city.draftCount),
      ),
      isDone: city.publishedCount > 0,
    },
    {
      routeName: 'EditorIntroduction',
      icon: 'image',
      tone: 'violet',
      subtitle: joinDetails(
        t(`editor.city.${city.introduction ? 'written' : 'notWritten'}`),
        t(`editor.city.${city.coverId ? 'ownCover' : 'standardCover'}`),
      ),
      isDone: city.introduction !== '',
    },
    {
      routeName: 'EditorEssentials',
      icon: 'shield-checkmark',
      tone: 'blue',
      subtitle: joinDetails(
        formatCount('phones', phones.length),
        formatCount('facts', facts.length),
        formatCount('phrases', phrases.length),
      ),
      isDone: phones.length > 0,
    },
  ];
};

/** Links to the parts of a guide. For a draft, it also shows which parts are done. */
export const GuideChecklist = ({ city }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = listSteps(city, t);
  const doneCount = steps.filter(step => step.isDone).length;
  const nextStep = steps.find(step => !step.isDone);
  const progress = t('editor.city.progress', {
    doneCount,
    stepCount: steps.length,
  });
  const openScreen = routeName =>
    navigation.navigate(routeName, { cityId: city.id });

  return (
    <>
      {!city.featured && (
        <Card tone="primary">
          <Text variant="subheading">{progress}</Text>
          <ProgressBar
            label={progress}
            percent={(100 * doneCount) / steps.length}
            trackColor="surface"
          />
          <Text>
            {t(
              nextStep
                ? `editor.steps.${nextStep.routeName}.next`
                : 'editor.city.ready',
            )}
          </Text>
        </Card>
      )}
      <Column>
        {steps.map(({ routeName, isDone, ...rowProps }) => (
          <ListRow
            key={routeName}
            title={t(`editor.steps.${routeName}.title`)}
            onPress={() => openScreen(routeName)}
            {...rowProps}
            {...(isDone &&
              !city.featured && { icon: 'checkmark-circle', tone: 'success' })}
          />
        ))}
        <ListRow
          icon="earth"
          tone="teal"
          title={t('editor.cityForm.title')}
          subtitle={t('editor.cityForm.summary')}
          onPress={() => openScreen('EditorCityForm')}
        />
      </Column>
    </>
  );
};
