import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useLive } from '../../src/screens/shell/services.ts';
import { useSimulation } from './simulation.ts';

/** `format` is one of Luxon's. */
export function Time({ atMs, format = 'HH:mm:ss' }: { atMs: number; format?: string }): ReactNode {
  return <time dateTime={new Date(atMs).toISOString()}>{DateTime.fromMillis(atMs).toFormat(format)}</time>;
}

/** The simulated time. */
export function Now({ format }: { format?: string }): ReactNode {
  return <Time atMs={useLive(useSimulation().moment, ({ nowMs }) => nowMs)} format={format} />;
}
