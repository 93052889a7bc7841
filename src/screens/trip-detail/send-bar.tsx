import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { FeedbackItem } from '../../feedback/feedback.ts';
import type { TripDetail } from '../../storage/trip.ts';
import { Button } from '../parts/button.tsx';
import { Dialog } from '../parts/dialog.tsx';
import { Block } from '../parts/page.tsx';
import { Text, Verbatim } from '../parts/text.tsx';
import { WarningPlate } from '../problems/problem-plate.tsx';
import { useServices } from '../shell/services.ts';
import { useToast } from '../shell/toast.tsx';
import { SPACE } from '../theme/theme.ts';

/** Shows while a trip has unsent answers. Send opens the preview, and only the preview sends. */
export function SendBar({ trip }: { trip: TripDetail }): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const toast = useToast();
  const [previewing, setPreviewing] = useState(false);
  const send = useMutation({
    mutationFn: (items: FeedbackItem[]) => feedback.send(items),
    onSuccess({ sent, failed }) {
      if (sent > 0 && failed === 0) toast(t('feedback.sent', { count: sent }));
    },
  });
  const { host } = feedback;
  const items = feedback.unsent(trip);
  if (items.length === 0) return null;

  const failed = send.isError || (send.data?.failed ?? 0) > 0;
  return (
    <View>
      <Divider />
      <Block>
        {failed && <WarningPlate title={t('feedback.failed')} />}
        {host === null ? (
          <Text kind="detail">{t('feedback.noReceiver')}</Text>
        ) : (
          <View style={styles.line}>
            <Text style={styles.count}>
              {t(failed ? 'feedback.notSent' : 'feedback.waiting', { count: items.length })}
            </Text>
            <Button
              icon="send"
              label={t(send.isPending ? 'feedback.sending' : 'feedback.send')}
              disabled={send.isPending}
              onPress={() => setPreviewing(true)}
            />
          </View>
        )}
      </Block>
      <Dialog
        open={previewing}
        title={t('feedback.previewTitle')}
        confirmLabel={t('feedback.sendNow')}
        onConfirm={() => send.mutate(items)}
        onClose={() => setPreviewing(false)}
      >
        <Text>{t('feedback.previewIntro', { host })}</Text>
        <Text kind="label">{t('feedback.previewWarning')}</Text>
        {items.map(({ id, body }) => (
          <Verbatim key={id} text={body} />
        ))}
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.s,
  },
  count: { flexGrow: 1, flexBasis: '50%' },
});
