import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { logoShapes } from '../theme/logo.ts';

const LOGO = `<svg viewBox="0 0 100 100">${logoShapes()}</svg>`;

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={LOGO} width={size} height={size} />
    </View>
  );
}
