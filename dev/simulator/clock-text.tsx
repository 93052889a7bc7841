import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useLive } from '../../src/screens/shell/services.ts';
import { useSimulation } from './simulation.ts';

export const clockText = (atMs: number, format = 'HH:mm:ss'): string =>
  DateTime.fromMillis(atMs).toFormat(format);

/** The simulated time, in one of Luxon's formats. */
export function Now({ format }: { format?: string }): ReactNode {
  return useLive(useSimulation().moment, ({ nowMs }) => clockText(nowMs, format));
}
