import { useCallback, useSyncExternalStore } from 'react';
import { getCityMinute } from '../../../../common/schedule';
import { subscribeToClock } from '../../../services/clock';

/** Returns the wall clock of the guide's city, and renders again when its minute changes. */
export const useCityMinute = ({ utcOffsets }) =>
  useSyncExternalStore(
    subscribeToClock,
    useCallback(() => getCityMinute(utcOffsets, Date.now()), [utcOffsets]),
  );
