import { t } from 'i18next';
import { confirmAction } from '../../components/dialogs';
import { showToast } from '../../components/Toast';
import {
  deleteCity,
  listCityUses,
  saveFeatured,
} from './store/useEditorCities';

export const featureCity = async city => {
  await saveFeatured(city.id, true);
  showToast(t('editor.city.featuredToast', { city: city.name }));
};

const unfeatureCity = async city => {
  await saveFeatured(city.id, false);
  showToast(t('editor.city.unfeaturedToast', { city: city.name }));
};

export const confirmUnfeature = async city => {
  const isConfirmed = await confirmAction({
    title: t('editor.city.unfeatureTitle', { city: city.name }),
    message: t('editor.city.unfeatureMessage'),
    confirmLabel: t('editor.city.unfeature'),
  });
  if (isConfirmed) await unfeatureCity(city);
};

const explainCityInUse = async (city, uses) => {
  const names = uses.map(use => t(`editor.city.uses.${use}`));
  const isConfirmed = await confirmAction({
    title: t('editor.city.inUseTitle', { city: city.name }),
    message: t(
      `editor.city.${city.featured ? 'inUseFeatured' : 'inUseDraft'}`,
      {
        uses: t('editor.city.useList', {
          count: names.length,
          others: names.slice(0, -1).join(', '),
          last: names.at(-1),
        }),
      },
    ),
    confirmLabel: t(`editor.city.${city.featured ? 'unfeature' : 'keepDraft'}`),
    cancelLabel: t('common.close'),
    isDestructive: false,
  });
  if (isConfirmed && city.featured) await unfeatureCity(city);
};

/** Resolves to true if the city was deleted. */
export const confirmDeleteCity = async city => {
  const uses = await listCityUses(city.id);
  if (uses.length > 0) {
    await explainCityInUse(city, uses);
    return false;
  }
  const isConfirmed = await confirmAction({
    title: t('editor.city.deleteTitle', { city: city.name }),
    message: t(
      `editor.city.${city.isInWorldList ? 'deleteGuideMessage' : 'deleteCityMessage'}`,
    ),
    confirmLabel: t('common.delete'),
  });
  if (isConfirmed) await deleteCity(city.id);
  return isConfirmed;
};
