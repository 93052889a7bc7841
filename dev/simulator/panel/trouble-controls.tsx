import type { ReactNode } from 'react';
import { useLive } from '../../../src/screens/shell/services.ts';
import { useSimulation } from '../simulation.ts';
import { Toggle } from './controls.tsx';

export function TroubleControls(): ReactNode {
  const { handset, world } = useSimulation();
  const { inCall, phone } = handset;
  return (
    <>
      <Toggle label="Network off" on={!useLive(phone.online)} onChange={(off) => phone.online.set(!off)} />
      <Toggle
        label="Trafikverket refuses the key"
        on={useLive(world.keyRefused)}
        onChange={(on) => world.keyRefused.set(on)}
      />
      <Toggle label="In a phone call" on={useLive(inCall)} onChange={(on) => inCall.set(on)} />
    </>
  );
}
