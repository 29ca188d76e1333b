import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button } from '@components/atoms/Button';
import { useTranslation } from '@hooks/useTranslation';
import { spacing } from '@themes/metrics';

import { EmptyState } from './EmptyState';

function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.loading}
    />
  );
}

export function ErrorState({ error, onRetry }) {
  const { t, translateError } = useTranslation();
  const navigation = use(NavigationContext);
  if (error.code === 'record_not_found') {
    return (
      <EmptyState
        icon="file-hidden"
        title={t('common.notFound')}
        message={translateError(error.code)}
      >
        <Button
          label={t('common.tabs.home')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadError.title')}
      message={t('common.loadError.message')}
    >
      <Button label={t('common.actions.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}

/**
 * Renders `children(data)`, or the loading or error state of `query`.
 *
 * @param {import('react').ReactNode} [props.fallbackHeader] For screens whose AppBar needs the data.
 */
export function QueryBoundary({ query, fallbackHeader, children }) {
  if (query.isSuccess) return children(query.data);
  return (
    <>
      {fallbackHeader}
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingState />
      )}
    </>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: spacing.xxl } });
