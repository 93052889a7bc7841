import type { ReactNode } from 'react';
import { devSettings } from '../dev-settings.ts';
import { reinstall } from '../launch.ts';
import { useSimulation } from '../simulation.ts';
import { Action, Hint, Section } from './controls.tsx';
import { DriveControls } from './drive-controls.tsx';
import { FileControls } from './file-controls.tsx';
import styles from './panel.module.css';
import { PermissionControls } from './permission-controls.tsx';
import { PhoneControls } from './phone-controls.tsx';
import { RequestList } from './request-list.tsx';
import { TimelineList } from './timeline-list.tsx';
import { TroubleControls } from './trouble-controls.tsx';

/** Rotating reflows the panel, so its button sits in the corner that stays put. */
function Header(): ReactNode {
  const { landscape } = useSimulation().handset;
  return (
    <header>
      <hgroup>
        <h1>Simulator</h1>
        <Hint>
          {devSettings.trafikverketKey
            ? 'The real app on a pretend phone, with Trafikverket’s data. Load a drive on a real road to meet it.'
            : 'The real app on a pretend phone. Roads, places and hazards are invented.'}
        </Hint>
      </hgroup>
      <Action icon="restore" onClick={() => void reinstall()}>
        Reset the app
      </Action>
      <span className={styles.rotate}>
        <Action icon="screen-rotation" onClick={() => landscape.set((sideways) => !sideways)}>
          Rotate
        </Action>
      </span>
    </header>
  );
}

export function Panel(): ReactNode {
  return (
    <aside className={styles.panel} aria-label="Simulator">
      <Header />
      <div className={styles.columns}>
        <div>
          <Section title="Drive">
            <DriveControls />
          </Section>
          <Section title="What the driver hears">
            <TimelineList />
          </Section>
          <Section title="What leaves the phone">
            <RequestList />
          </Section>
        </div>
        <div>
          <Section title="The phone">
            <PhoneControls />
          </Section>
          <Section title="Trouble">
            <TroubleControls />
          </Section>
          <Section title="What the app may use">
            <PermissionControls />
          </Section>
          <Section title="Your own files">
            <FileControls />
          </Section>
        </div>
      </div>
    </aside>
  );
}
