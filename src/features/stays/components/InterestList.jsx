import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/dialogs';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/ResourceState';
import { SectionTitle, TextButton } from '../../../components/SectionTitle';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import { formatDate } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { useIsOnline } from '../../../services/connectivity';
import { CityRow } from '../../trips/components/CityRow';
import { withdrawInterest } from '../store/useStayInterests';

const InterestRow = ({ interest, onWithdrawn }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { city, propertyType, contactPreference, openedAt } = interest;
  const property = t(`stays.propertyInCity.${propertyType}`, {
    city: city.name,
  });

  const [confirmWithdrawal, isWithdrawing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('stays.withdrawTitle'),
      message: t('stays.withdrawMessage', { property }),
      confirmLabel: t('stays.withdraw'),
    });
    if (!isConfirmed) return;
    await withdrawInterest(interest.id);
    showToast(t('stays.withdrawn'));
    onWithdrawn();
  });

  return (
    <CityRow
      testID="stay-interest"
      subtitle={joinDetails(
        t(`stays.propertyTypes.${propertyType}`),
        openedAt
          ? t('stays.openSince', { date: formatDate(openedAt) })
          : t(`stays.waiting.${contactPreference}`),
      )}
      city={city}
      trailing={
        <TextButton
          label={t('stays.withdraw')}
          aria-label={t('stays.withdrawLabel', { property })}
          disabled={!isOnline || isWithdrawing}
          onPress={confirmWithdrawal}
        />
      }
    />
  );
};

const LoadFailure = ({ onRetry }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column>
      <Notice message={t('stays.loadFailed')} />
      {isOnline && (
        <TextButton label={t('common.tryAgain')} onPress={onRetry} />
      )}
    </Column>
  );
};

/** `resource` comes from `useStayInterests`. Without registrations it renders nothing, as the form follows. */
export const InterestList = ({ resource, onWithdrawn }) => {
  const { t } = useTranslation();
  const { data: interests, error, refresh } = resource;
  if (!interests)
    return error ? <LoadFailure onRetry={refresh} /> : <Spinner />;
  if (interests.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionTitle title={t('stays.registrations')} />
      {interests.map(interest => (
        <InterestRow
          key={interest.id}
          interest={interest}
          onWithdrawn={onWithdrawn}
        />
      ))}
    </Column>
  );
};
