import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { Icon as PaperIcon } from 'react-native-paper';
import { useInk, type Tone } from './text.tsx';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export function Icon({
  name,
  size = 24,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <PaperIcon source={name} size={size} color={useInk(tone)} />;
}
