import { noop } from 'es-toolkit';
import { createContext, use, useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Snackbar } from 'react-native-paper';
import { Text } from '../parts/text.tsx';
import { CORNER_DP } from '../theme/theme.ts';

const SHOWN_FOR_MS = 5000;

const ToastContext = createContext<(text: string) => void>(noop);

/** Shows a short message at the foot of whichever screen is in front. */
export const useToast = (): ((text: string) => void) => use(ToastContext);

/** Follows an attempt to open a web page or the phone's settings, and tells the user if it fails. */
export function useOpening(): (opening: Promise<unknown>) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (opening) => void opening.catch(() => toast(t('common.couldNotOpen')));
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState({ text: '', visible: false });
  const show = useCallback((text: string) => setToast({ text, visible: true }), []);
  return (
    <ToastContext value={show}>
      {children}
      <Snackbar
        key={toast.text}
        visible={toast.visible}
        duration={SHOWN_FOR_MS}
        onDismiss={() => setToast({ ...toast, visible: false })}
        elevation={0}
        // It may lie over Stop, which must still take a tap.
        pointerEvents="none"
        style={{ borderRadius: CORNER_DP }}
      >
        <Text tone="ground">{toast.text}</Text>
      </Snackbar>
    </ToastContext>
  );
}
