import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider, Modal, Portal } from 'react-native-paper';
import { CORNER_DP, SPACE, usePalette } from '../theme/theme.ts';
import { Button } from './button.tsx';
import { Text } from './text.tsx';

interface DialogProps {
  open: boolean;
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  destructive?: boolean;
}

/** Asks before something is done. Either answer closes it. */
export function Dialog({
  open,
  title,
  confirmLabel,
  onConfirm,
  onClose,
  destructive,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const { t } = useTranslation();
  const { surface } = usePalette();
  // A trip can start at any moment, and Driving must not open under another screen's question.
  const focused = useIsFocused();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Portal>
      <Modal
        visible={open && focused}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.sheet, { backgroundColor: surface }]}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <Text kind="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <Divider />
          <View style={styles.actions}>
            <Button mode="text" label={t('common.cancel')} onPress={onClose} style={styles.action} />
            <Button
              tone={destructive ? 'danger' : 'link'}
              label={confirmLabel}
              onPress={confirm}
              style={styles.action}
            />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: { alignSelf: 'center', width: '92%', maxWidth: 480, maxHeight: '84%', borderRadius: CORNER_DP },
  dialog: { flexShrink: 1 },
  content: { padding: SPACE.m, paddingTop: SPACE.l, gap: SPACE.m },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.s, padding: SPACE.m },
  action: { flexGrow: 1 },
});
