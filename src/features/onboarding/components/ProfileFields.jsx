import { useTranslation } from 'react-i18next';
import { MAX_BIO_LENGTH } from '../../../../common/limits';
import { TextField } from '../../../components/form/TextField';
import { CityField } from '../../cities/components/CityField';
import { PhotoField } from './PhotoField';

/** The fields of onboarding and of profile editing. `children` follow the name. */
export const ProfileFields = ({ control, profile, children }) => {
  const { t } = useTranslation();
  return (
    <>
      <PhotoField control={control} storedPhotoUrl={profile?.photoUrl} />
      <TextField
        control={control}
        name="displayName"
        label={t('profileForm.name')}
        hint={t('profileForm.nameHint')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      {children}
      <CityField
        control={control}
        name="homeCityId"
        label={t('profileForm.homeCity')}
        knownCity={profile?.homeCity}
      />
      <TextField
        control={control}
        name="bio"
        label={t('profileForm.bio')}
        placeholder={t('profileForm.bioPlaceholder')}
        counterMax={MAX_BIO_LENGTH}
        multiline
      />
    </>
  );
};
