import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { joinDetails } from '../../../i18n/formatText';
import { FactCard, PhoneCard } from '../components/EssentialCards';
import { withGuide } from '../components/withGuide';
import { formatClock } from '../formatPlace';
import { useCityMinute } from '../store/useCityMinute';

const groupEssentials = ({ phones, facts, phrases }) => ({
  help: {
    phones,
    facts: facts.filter(fact => fact.topic === 'hospital'),
    phrases: [],
  },
  arriving: {
    phones: [],
    facts: facts.filter(fact => fact.topic !== 'hospital'),
    phrases: [],
  },
  phrases: { phones: [], facts: [], phrases },
});

export const Essentials = withGuide(({ guide, navigation }) => {
  const { t } = useTranslation();
  const cityMinute = useCityMinute(guide);
  const [groupName, setGroupName] = useState('help');
  const groups = groupEssentials(guide.essentials);
  const { phones, facts, phrases } = groups[groupName];

  const showPhrase = phrase =>
    navigation.navigate('LargeText', {
      title: t('essentials.showPhrase'),
      text: phrase.local,
      translation: joinDetails(phrase.english, phrase.pronunciation),
    });

  return (
    <Screen>
      <Header
        title={t('essentials.title')}
        subtitle={t('essentials.subtitle', {
          city: guide.city.name,
          time: formatClock(cityMinute),
        })}
      />
      <ScrollContent gap="md">
        <Segments
          options={Object.keys(groups).map(value => ({
            value,
            label: t(`essentials.groups.${value}`),
          }))}
          value={groupName}
          onChange={setGroupName}
        />
        {phones.length > 0 && (
          <Notice
            icon="cellular-outline"
            message={t('essentials.dataOnlySim')}
          />
        )}
        {phones.map((phone, index) => (
          <PhoneCard key={index} phone={phone} />
        ))}
        {facts.map((fact, index) => (
          <FactCard
            key={index}
            fact={fact}
            driverPhrase={guide.essentials.driverPhrase}
          />
        ))}
        {phrases.length > 0 && (
          <Notice
            tone="primary"
            icon="expand-outline"
            message={t('essentials.phraseHint')}
          />
        )}
        {phrases.map((phrase, index) => (
          <ListRow
            key={index}
            icon="chatbubble-ellipses"
            tone="violet"
            title={phrase.english}
            subtitle={[phrase.local, phrase.pronunciation]
              .filter(Boolean)
              .join('\n')}
            onPress={() => showPhrase(phrase)}
          />
        ))}
        {phones.length + facts.length + phrases.length === 0 && (
          <EmptyState
            title={t('city.emptySection')}
            message={t('city.emptySectionMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
});
