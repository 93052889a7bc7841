import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { IconName } from '../../src/screens/parts/icon.tsx';

/** An icon in the colour of the text around it. */
export function Glyph({ name, size = 20 }: { name: IconName; size?: number }): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color="currentColor" aria-hidden />;
}
