import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatPosition,
  parsePosition,
} from '../../../../common/schemas/position';
import { TextField } from '../../../components/form/TextField';
import { joinDetails } from '../../../i18n/formatText';
import { formatDistance } from '../../guides/formatPlace';

/** The form's `position` text. Its hint shows the parsed value, and the distance from an optional `city`. */
export const PositionField = ({ control, city }) => {
  const { t } = useTranslation();
  const position = parsePosition(useWatch({ control, name: 'position' }));
  const hint = position.errorCode
    ? t('editor.position.hint')
    : joinDetails(
        t('editor.position.parsed', { position: formatPosition(position) }),
        city &&
          t('editor.position.distance', {
            distance: formatDistance(city, position),
          }),
      );
  return (
    <TextField
      control={control}
      name="position"
      label={t('editor.position.label')}
      hint={hint}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
    />
  );
};
