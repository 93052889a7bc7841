import { delay } from 'es-toolkit';
import { SECOND_MS } from '../../src/units.ts';
import type { Settle } from '../stand-ins/simulated-clock.ts';

const FRAME_MS = 50;
/** A longer gap is a stalled or sleeping computer, which the drive should not notice. */
const LONGEST_FRAME_MS = SECOND_MS;

/** Waits for the next task. A timer would do too, but browsers slow down timers that follow each other. */
export const settleInBrowser: Settle = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });

interface TimekeeperParts {
  /** Simulated seconds for each real one. Asked before each step. */
  pace: () => number;
  step: (durationMs: number) => Promise<void>;
  afterFrame: () => void;
}

/** Turns real time into simulated time, a second at most in each step, for as long as the page is open. */
export async function keepTime({ pace, step, afterFrame }: TimekeeperParts): Promise<never> {
  let frameAtMs = performance.now();
  for (;;) {
    await delay(FRAME_MS);
    let realMs = Math.min(performance.now() - frameAtMs, LONGEST_FRAME_MS);
    frameAtMs = performance.now();
    for (let factor = pace(); realMs * factor >= 1; factor = pace()) {
      const stepMs = Math.floor(Math.min(realMs * factor, SECOND_MS));
      realMs -= stepMs / factor;
      await step(stepMs);
    }
    afterFrame();
  }
}
