import { createContext, use, type ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { SPACE, TYPE, usePalette } from '../theme/theme.ts';

export type Tone = 'text' | 'secondary' | 'link' | 'onLink' | 'danger' | 'success' | 'ground';

/** Set by a plate, whose lettering is all of one colour. */
export const InkContext = createContext<string | null>(null);

export function useInk(tone: Tone): string {
  const palette = usePalette();
  return use(InkContext) ?? palette[tone];
}

type Kind = keyof typeof TYPE;

/** Lettering that is large already grows less with the phone's text size, so that words stay whole. */
const MAX_GROWTH: Partial<Record<Kind, number>> = { distance: 1, display: 1.25, title: 1.5 };

export function Text({
  kind = 'body',
  tone = 'text',
  style,
  ...props
}: TextProps & { kind?: Kind; tone?: Tone }): ReactNode {
  const color = useInk(tone);
  return (
    <NativeText maxFontSizeMultiplier={MAX_GROWTH[kind]} style={[TYPE[kind], { color }, style]} {...props} />
  );
}

/** A machine's text, character for character. */
export function Verbatim({ text }: { text: string }): ReactNode {
  return (
    <Text kind="detail" selectable style={[styles.verbatim, { backgroundColor: usePalette().ground }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  verbatim: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
    padding: SPACE.s,
    borderRadius: SPACE.xs,
  },
});
