import type { ReactNode } from 'react';
import { useLive } from '../../../src/screens/shell/services.ts';
import { kmhToMps, MINUTE_MS } from '../../../src/units.ts';
import { durationMsOf, type Drive } from '../../world/drive.ts';
import { DRIVES } from '../../world/drives.ts';
import { Now } from '../time.tsx';
import { devSettings } from '../dev-settings.ts';
import { useSimulation } from '../simulation.ts';
import { Action, Choice, Hint } from './controls.tsx';
import styles from './panel.module.css';
import { WorldMap } from './world-map.tsx';

/** The top pace shows half an hour in seconds, and would flood the real service with refreshes. */
const PACES = devSettings.trafikverketKey ? [1, 4, 20] : [1, 4, 20, 300];

const minutesOf = (drive: Drive): number => Math.ceil(durationMsOf(drive) / MINUTE_MS);

function Dashboard({ drive }: { drive: Drive }): ReactNode {
  const { car, moment } = useSimulation();
  const { place, arrived } = useLive(moment);
  const states = {
    driving: place.speedMps === null ? 'Driving' : `${Math.round(place.speedMps / kmhToMps(1))} km/h`,
    standing: arrived ? 'Arrived' : 'Standing still',
    paused: 'Time is paused',
  };
  return (
    <div className={styles.dashboard}>
      <b>{states[useLive(car.motion)]}</b>
      <progress aria-label="Share of the drive done" value={place.atMs} max={durationMsOf(drive)} />
      <span role="timer" aria-label="Simulated time">
        <Now />
      </span>
    </div>
  );
}

export function DriveControls(): ReactNode {
  const { car, driver, pace, recording } = useSimulation();
  const drive = useLive(car.drive);
  const motion = useLive(car.motion);
  const drives = DRIVES.concat(useLive(recording) ?? []);
  const driving = motion === 'driving';
  return (
    <>
      <div className={styles.actions}>
        <Action
          primary
          icon={driving ? 'pause' : 'play'}
          onClick={() => (driving ? car.motion.set('paused') : void driver.play())}
        >
          {driving ? 'Pause' : 'Play'}
        </Action>
        <Action
          icon="car-brake-parking"
          aria-disabled={motion === 'standing'}
          onClick={() => car.motion.set('standing')}
        >
          Stand still
        </Action>
        <select
          aria-label="Route"
          value={drives.indexOf(drive)}
          onChange={({ target }) => driver.changeDrive(drives[target.selectedIndex] ?? drive)}
        >
          {drives.map((option, index) => (
            <option key={index} value={index}>
              {option.name}, {minutesOf(option)} min
            </option>
          ))}
        </select>
      </div>
      <Hint>{drive.summary}</Hint>
      <div className={styles.view}>
        <WorldMap drive={drive} />
        <Dashboard drive={drive} />
      </div>
      <Choice
        label="Fast-forward"
        options={PACES.map((factor) => [factor, factor === 1 ? 'Real time' : `${factor}×`])}
        value={useLive(pace)}
        onChange={(factor) => pace.set(factor)}
      />
    </>
  );
}
