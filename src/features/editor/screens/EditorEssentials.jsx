import { useTranslation } from 'react-i18next';
import { MAX_ESSENTIAL_COUNT } from '../../../../common/schemas/editorCities';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { withEditorCity } from '../components/withEditorCity';
import { ESSENTIAL_LISTS } from '../essentialLists';

const EssentialList = ({ listName, items, onOpen }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <SectionTitle title={t(`editor.${listName}.listTitle`)} />
        <Text variant="caption" color="muted">
          {t(`editor.${listName}.description`)}
        </Text>
      </Column>
      <Column>
        {items.map((item, index) => (
          <ListRow
            key={index}
            {...ESSENTIAL_LISTS[listName].buildRowProps(item)}
            onPress={() => onOpen(item)}
          />
        ))}
      </Column>
      {items.length < MAX_ESSENTIAL_COUNT && (
        <Button
          variant="soft"
          isCompact
          icon="add"
          label={t(`editor.${listName}.add`)}
          onPress={onOpen}
        />
      )}
    </Card>
  );
};

export const EditorEssentials = withEditorCity(({ city, navigation }) => {
  const { t } = useTranslation();
  const { id: cityId, essentials } = city;
  return (
    <Screen
      header={<Header title={t('essentials.title')} subtitle={city.name} />}
    >
      <ScrollContent gap="md">
        {Object.keys(ESSENTIAL_LISTS).map(listName => (
          <EssentialList
            key={listName}
            listName={listName}
            items={essentials[listName]}
            onOpen={item =>
              navigation.navigate('EditorEssentialForm', {
                cityId,
                listName,
                item,
              })
            }
          />
        ))}
        <Card>
          <ListRow
            icon="car"
            tone="amber"
            title={t('editor.driver.title')}
            subtitle={essentials.driverPhrase || t('editor.city.notWritten')}
            onPress={() =>
              navigation.navigate('EditorDriverPhrase', { cityId })
            }
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
});
