import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../parts/button.tsx';
import { EmptyState } from '../parts/empty-state.tsx';
import { Page, PageScroll } from '../parts/page.tsx';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Page title={t('notFound.title')}>
      <PageScroll>
        <EmptyState icon="sign-direction-remove" body={t('notFound.body')}>
          <Button label={t('notFound.goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </PageScroll>
    </Page>
  );
}
