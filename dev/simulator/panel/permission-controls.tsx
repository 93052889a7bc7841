import type { ReactNode } from 'react';
import { useLive } from '../../../src/screens/shell/services.ts';
import { useSimulation } from '../simulation.ts';
import { Choice, Toggle } from './controls.tsx';

export function PermissionControls(): ReactNode {
  const { permissions } = useSimulation().handset.phone;
  const state = useLive(permissions.state);
  return (
    <>
      <Choice
        label="Location"
        options={[
          ['undetermined', 'Not asked'],
          ['denied', 'Denied'],
          ['whileUsing', 'While using'],
          ['always', 'Always'],
        ]}
        value={state.location}
        onChange={(location) => permissions.change({ location })}
      />
      <Choice
        label="Notifications"
        options={[
          ['undetermined', 'Not asked'],
          ['denied', 'Denied'],
          ['granted', 'Granted'],
        ]}
        value={state.notifications}
        onChange={(notifications) => permissions.change({ notifications })}
      />
      <Toggle
        label="Approximate position only"
        on={!state.precise}
        onChange={(approximate) => permissions.change({ precise: !approximate })}
      />
      <Toggle
        label="Location services off"
        on={!state.locationServicesOn}
        onChange={(off) => permissions.change({ locationServicesOn: !off })}
      />
    </>
  );
}
