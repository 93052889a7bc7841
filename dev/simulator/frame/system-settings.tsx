import type { ReactNode } from 'react';
import { Glyph } from '../glyph.tsx';
import { PermissionControls } from '../panel/permission-controls.tsx';
import { useSimulation } from '../simulation.ts';
import styles from './covers.module.css';

/** Where the app's "Open settings" buttons lead. */
export function SystemSettings(): ReactNode {
  const { foreground } = useSimulation().handset;
  return (
    <section className={`${styles.cover} ${styles.systemSettings}`} aria-label="System settings">
      <h2>
        <Glyph name="cog" size={26} /> System settings
      </h2>
      <p>A real phone opens its own settings here. This one has only the app’s permissions.</p>
      <PermissionControls />
      <button onClick={() => foreground.set('app')}>Return to the app</button>
    </section>
  );
}
