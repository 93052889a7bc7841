import { SECOND_MS } from '../units.ts';
import type { Clock } from '../watch/device.ts';
import type { Wait } from './system.ts';

export function createClock(wait: Wait): Clock {
  const listeners: (() => void)[] = [];
  let ticking = false;
  let waiting = false;

  function awaitTick(): void {
    if (waiting || !ticking) return;
    waiting = true;
    void wait(SECOND_MS).then(() => {
      waiting = false;
      // First, so that a listener that throws cannot stop the clock.
      awaitTick();
      if (ticking) for (const listener of listeners) listener();
    });
  }

  return {
    nowMs: () => Date.now(),
    onTick: (listener) => void listeners.push(listener),
    setTicking(on) {
      ticking = on;
      awaitTick();
    },
  };
}
