import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { PAINT, type SignColour } from '../theme/palette.ts';
import { CORNER_DP, SPACE, usePalette } from '../theme/theme.ts';
import { InkContext, Text, useInk } from './text.tsx';

export const PLATE_LINE_DP = 2;

/** A road sign: a flat field of colour with a line inside its edge. `style` lays out what is on it. */
export function Plate({
  colour,
  style,
  children,
}: PropsWithChildren<{ colour: SignColour; style?: StyleProp<ViewStyle> }>): ReactNode {
  const { sign } = usePalette();
  const warns = colour === 'yellow';
  return (
    <View style={[styles.edge, { backgroundColor: warns ? sign.red : sign[colour] }]}>
      <View
        style={[
          styles.field,
          { backgroundColor: sign[colour], borderColor: warns ? sign.yellow : PAINT.white },
          style,
        ]}
      >
        <InkContext value={warns ? PAINT.black : PAINT.white}>{children}</InkContext>
      </View>
    </View>
  );
}

export function StatementPlate({ title, body }: { title: string; body: string }): ReactNode {
  return (
    <Plate colour="blue" style={styles.statement}>
      <Text kind="title">{title}</Text>
      <Text>{body}</Text>
    </Plate>
  );
}

export function LaneLine(): ReactNode {
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line
        x2="100%"
        y1={1}
        y2={1}
        stroke={useInk('secondary')}
        strokeWidth={2}
        strokeDasharray="14 10"
        opacity={0.6}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  edge: { padding: SPACE.xs, borderRadius: CORNER_DP },
  statement: { padding: SPACE.m, gap: SPACE.s },
  field: { borderWidth: PLATE_LINE_DP, borderRadius: 5, overflow: 'hidden' },
});
