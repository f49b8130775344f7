import { useTranslation } from 'react-i18next';
import { ESSENTIAL_SCHEMAS } from '../../../../common/schemas/editorCities';
import { confirmAction } from '../../../components/dialogs';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { useAction } from '../../../components/useAction';
import { useIsOnline } from '../../../services/connectivity';
import { LabeledField } from '../components/LabeledField';
import {
  buildEssentialValues,
  ESSENTIAL_LISTS,
  replaceItem,
} from '../essentialLists';
import { saveEssentials } from '../store/useEditorCities';

/** Edits `item` of the Essentials list `listName`, or adds one. */
export const EditorEssentialForm = ({ route, navigation }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { cityId, listName, item } = route.params;
  const { buildRowProps, choiceField, textFields } = ESSENTIAL_LISTS[listName];

  const saveItems = async newItems => {
    await saveEssentials(cityId, essentials => ({
      [listName]: replaceItem(essentials[listName], item, newItems),
    }));
    navigation.goBack();
  };

  const [deleteItem, isDeleting] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('editor.essentials.deleteTitle', {
        title: buildRowProps(item).title,
      }),
      message: t('editor.essentials.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await saveItems([]);
  });

  const form = useSubmitForm({
    schema: ESSENTIAL_SCHEMAS[listName],
    defaultValues: buildEssentialValues(listName, item),
    guardsChanges: !isDeleting,
    onSubmit: values => saveItems([values]),
  });

  return (
    <FormScreen
      form={form}
      header={
        <Header title={t(`editor.${listName}.${item ? 'edit' : 'add'}`)}>
          {item && (
            <IconButton
              icon="trash-outline"
              color="error"
              label={t('common.delete')}
              disabled={!isOnline}
              onPress={deleteItem}
            />
          )}
        </Header>
      }
    >
      {choiceField && (
        <ChoiceField
          control={form.control}
          name={choiceField.name}
          label={t(`editor.${listName}.${choiceField.name}`)}
          isCompact
          options={Object.entries(choiceField.icons).map(([value, icon]) => ({
            value,
            icon,
            label: t(`editor.${listName}.choices.${value}`),
          }))}
        />
      )}
      {textFields.map(field => (
        <LabeledField
          key={field.name}
          control={form.control}
          scope={listName}
          {...field}
        />
      ))}
    </FormScreen>
  );
};
