import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';
import { SPACE, useColors } from '../constants/theme';
import { formatError } from '../i18n/formatText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAction } from './useAction';

export const Spinner = () => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
};

/** The loading, offline, not-found or error state of a `resource` that has no data. */
export const ResourceState = ({ resource: { error, refresh } }) => {
  const { t } = useTranslation();
  const [retry, isRetrying] = useAction(refresh);
  if (!error) return <Spinner />;
  if (error.code === 'unreachable')
    return (
      <EmptyState
        icon="cloud-offline"
        tone="notice"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  if (error.code === 'notFound')
    return (
      <EmptyState
        icon="eye-off"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
      />
    );
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={t('common.errorTitle')}
      message={formatError(error)}
    >
      <Button
        label={t('common.tryAgain')}
        variant="outline"
        isLoading={isRetrying}
        onPress={retry}
      />
    </EmptyState>
  );
};

/** Returns a pull-to-refresh control that runs `refresh`, or undefined without one. */
export const useRefreshControl = refresh => {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  };
  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.rose]}
      />
    )
  );
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xxl },
});
