import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../parts/rows.tsx';

export function PrivacyLink(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ActionRow
      title={t('privacy.title')}
      detail={t('privacy.link')}
      onPress={() => router.navigate('/privacy')}
    />
  );
}
