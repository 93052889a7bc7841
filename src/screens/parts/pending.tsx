import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, usePalette } from '../theme/theme.ts';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';

/** What stands in for a query that has no data: a spinner, or the failure and a way to try again. */
export function Pending({
  query,
}: {
  query: { isError: boolean; refetch: () => Promise<unknown> };
}): ReactNode {
  const { t } = useTranslation();
  const { link } = usePalette();
  if (!query.isError)
    return <ActivityIndicator aria-label={t('common.loading')} color={link} style={styles.spinner} />;
  return (
    <EmptyState icon="database-alert-outline" body={t('common.readFailed')}>
      <Button label={t('common.tryAgain')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.xl } });
