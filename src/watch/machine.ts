import { assign, setup, type StateValueFrom } from 'xstate';
import type { LocationMode } from './device.ts';
import type { WatchState } from './watch.ts';

export type MachineEvent =
  /** The button, the voice phrase, or a trip resumed at launch. */
  | 'start'
  | 'stop'
  | 'autoStartAllowed'
  | 'autoStartWithdrawn'
  | 'stirred'
  | 'noDriveFound'
  | 'driveDetected'
  | 'stoodStill'
  | 'wentOffline'
  | 'cameOnline';

const whileArmed = { start: 'watching', autoStartWithdrawn: 'off' } as const;

const whileOnTrip = {
  stop: { target: 'off', actions: 'noteStopByHand' },
  stoodStill: 'off',
} as const;

/** It has no delayed transitions, because timers freeze on a locked phone: deadlines arrive as events. */
export const watchMachine = setup({
  types: { context: {} as { stoppedByHand: boolean }, events: {} as { type: MachineEvent } },
  actions: {
    noteStopByHand: assign({ stoppedByHand: true }),
    forgetStopByHand: assign({ stoppedByHand: false }),
  },
  guards: { stoppedByHand: ({ context }) => context.stoppedByHand },
}).createMachine({
  context: { stoppedByHand: false },
  initial: 'off',
  states: {
    off: {
      exit: 'forgetStopByHand',
      on: {
        start: 'watching',
        autoStartAllowed: [{ guard: 'stoppedByHand', target: 'heldAfterStop' }, { target: 'armed' }],
      },
    },
    heldAfterStop: { on: { ...whileArmed, stoodStill: 'armed' } },
    armed: { on: { ...whileArmed, stirred: 'checkingSpeed' } },
    checkingSpeed: { on: { ...whileArmed, driveDetected: 'watching', noDriveFound: 'armed' } },
    watching: { on: { ...whileOnTrip, wentOffline: 'pausedOffline' } },
    pausedOffline: { on: { ...whileOnTrip, cameOnline: 'watching' } },
  },
});

export type MachineState = StateValueFrom<typeof watchMachine>;

/** What each state is called on screen, and how much location it needs. */
export const STATES: Record<MachineState, { shownAs: WatchState; location: LocationMode }> = {
  off: { shownAs: 'off', location: 'off' },
  heldAfterStop: { shownAs: 'armed', location: 'armed' },
  armed: { shownAs: 'armed', location: 'armed' },
  checkingSpeed: { shownAs: 'armed', location: 'checkingSpeed' },
  watching: { shownAs: 'watching', location: 'watching' },
  pausedOffline: { shownAs: 'pausedOffline', location: 'watching' },
};
