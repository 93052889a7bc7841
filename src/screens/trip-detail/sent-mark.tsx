import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../parts/text.tsx';
import { useFormat } from '../parts/use-format.ts';

export function SentMark({ sentAtMs }: { sentAtMs: number | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text kind="detail" tone={sentAtMs === null ? 'secondary' : 'success'}>
      {sentAtMs === null ? t('feedback.unsent') : t('feedback.sentAt', { when: format.dayAndTime(sentAtMs) })}
    </Text>
  );
}
