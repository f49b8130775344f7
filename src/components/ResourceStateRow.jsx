import { useTranslation } from 'react-i18next';
import { formatError } from '../i18n/formatText';
import { ListRow } from './ListRow';
import { Spinner } from './ResourceState';
import { useAction } from './useAction';

/** The loading or failed state of a `resource` that fills only part of a screen. A tap retries. */
export const ResourceStateRow = ({ resource: { error, refresh } }) => {
  const { t } = useTranslation();
  const [retryLoad, isRetrying] = useAction(refresh);
  if (!error || isRetrying) return <Spinner />;
  return (
    <ListRow
      icon="refresh"
      tone="notice"
      title={t('common.errorTitle')}
      subtitle={formatError(error)}
      trailing={null}
      onPress={retryLoad}
    />
  );
};
