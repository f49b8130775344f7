import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';

export const MapCaption = ({ isSketch }) => {
  const { t } = useTranslation();
  return (
    <Badge tone="neutral" label={t(isSketch ? 'map.sketch' : 'map.credit')} />
  );
};
