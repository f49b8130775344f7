import { t } from 'i18next';
import { formatMonth } from '../../i18n/formatDates';
import { formatCity, joinDetails } from '../../i18n/formatText';

export const formatPostcardLabel = ({ author, city }) =>
  t('postcards.label', { name: author.displayName, city: city.name });

/** "Seoul · April" after a public trip, otherwise "Seoul, South Korea". */
export const formatPostcardOrigin = ({ city, tripMonth }) =>
  tripMonth ? joinDetails(city.name, formatMonth(tripMonth)) : formatCity(city);
