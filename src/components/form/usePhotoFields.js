import { useController } from 'react-hook-form';
import { usePhotoPicker } from '../usePhotoPicker';

/** Edits two form values: `idName`, the id of a stored photo, and `pickedName`, its replacement. */
export const usePhotoFields = ({ control, idName, pickedName }) => {
  const { field: idField, fieldState } = useController({
    control,
    name: idName,
  });
  const { field: pickedField } = useController({ control, name: pickedName });

  const replacePhoto = photo => {
    pickedField.onChange(photo);
    idField.onChange(null);
  };

  const pickPhoto = usePhotoPicker(replacePhoto);

  return {
    storedId: idField.value,
    pickedPhoto: pickedField.value,
    hasPhoto: Boolean(idField.value || pickedField.value),
    error: fieldState.error,
    pickPhoto,
    removePhoto: () => replacePhoto(null),
  };
};
