import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollContent } from '../../../components/Screen';

const AREAS = [
  { routeName: 'ReportQueue', icon: 'flag', tone: 'amber' },
  { routeName: 'EditorDeals', icon: 'pricetag', tone: 'violet' },
  { routeName: 'EditorStays', icon: 'home', tone: 'teal' },
];

export const EditorConsole = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('editor.title')} />}>
      <ScrollContent>
        <Column>
          {AREAS.map(({ routeName, icon, tone }) => (
            <ListRow
              key={routeName}
              icon={icon}
              tone={tone}
              aria-label={t(`editor.areas.${routeName}.title`)}
              title={t(`editor.areas.${routeName}.title`)}
              subtitle={t(`editor.areas.${routeName}.subtitle`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </Column>
      </ScrollContent>
    </Screen>
  );
};
