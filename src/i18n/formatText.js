import { t } from 'i18next';
import { formatDayAndTime } from './formatDates';

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts) =>
  parts.filter(Boolean).join(t('common.detailSeparator'));

export const formatCity = city =>
  t('common.cityAndCountry', { city: city.name, country: city.country });

export const formatValidationMessage = ({ code, ...values }) =>
  t([`validation.${code}`, 'validation.invalid'], values);

/** Returns the member-facing text for a ServiceError, or a generic text for any other error. */
export const formatError = ({ code, details = {} }) => {
  const [fieldMessage] = Object.values(details.fields ?? {});
  if (fieldMessage) return formatValidationMessage(fieldMessage);
  return t([`errors.${code}`, 'errors.internal'], {
    ...details,
    retryAt: details.retryAt && formatDayAndTime(details.retryAt),
  });
};
