import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';

/** A TextField labeled `editor.<scope>.<name>`, with the optional hint `editor.<scope>.<name>Hint`. */
export const LabeledField = ({ scope, name, isOptional, ...props }) => {
  const { t } = useTranslation();
  return (
    <TextField
      name={name}
      label={t(`editor.${scope}.${name}`)}
      hint={t(`editor.${scope}.${name}Hint`, { defaultValue: '' }) || undefined}
      aside={isOptional && t('common.optional')}
      {...props}
    />
  );
};
