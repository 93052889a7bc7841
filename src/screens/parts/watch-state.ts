import type { WatchState } from '../../watch/watch.ts';
import type { SignColour } from '../theme/palette.ts';
import type { IconName } from './icon.tsx';

export const STATE_SIGNS: Record<WatchState, { colour: SignColour; icon: IconName }> = {
  off: { colour: 'grey', icon: 'volume-off' },
  armed: { colour: 'blue', icon: 'car-clock' },
  watching: { colour: 'green', icon: 'volume-high' },
  pausedOffline: { colour: 'yellow', icon: 'cloud-off-outline' },
};
