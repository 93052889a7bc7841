import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../parts/button.tsx';
import { EmptyState } from '../parts/empty-state.tsx';
import { Text } from '../parts/text.tsx';
import { Look } from './look.tsx';

/** Stands in for every screen when the launch or a render has failed, so it needs no services. */
export function CrashScreen({ error, retry }: { error: unknown; retry?: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Look>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert" title={t('crash.title')} body={t('crash.body')}>
          <Text kind="detail" tone="secondary" selectable>
            {String(error)}
          </Text>
          {retry && <Button label={t('common.tryAgain')} onPress={() => void retry()} />}
        </EmptyState>
      </ScrollView>
    </Look>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
