import { getDevice } from '../services/runtime';
import { useAction } from './useAction';

/** Returns a function that opens the photo picker, and calls `onPick(photo)` unless she cancels. */
export const usePhotoPicker = onPick => {
  const [pickPhoto] = useAction(async () => {
    const photo = await getDevice().photoPicker.pickPhoto();
    if (photo) onPick(photo);
  });
  return pickPhoto;
};
