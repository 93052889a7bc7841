import { useMemo, useRef, type ReactNode } from 'react';
import { App } from '../../../src/root.tsx';
import { useLive } from '../../../src/screens/shell/services.ts';
import { useSimulation } from '../simulation.ts';
import styles from './frame.module.css';
import { LockScreen } from './lock-screen.tsx';
import { MapApp } from './map-app.tsx';
import { Banners } from './notifications.tsx';
import { SystemBars } from './system-bars.tsx';
import { SystemSettings } from './system-settings.tsx';
import { useSafeArea } from './use-safe-area.ts';

const COVERS = { app: null, locked: <LockScreen />, mapApp: <MapApp />, systemSettings: <SystemSettings /> };

/** The real app, under whatever the phone has put in front of it. */
export function PhoneFrame(): ReactNode {
  const { services, handset } = useSimulation();
  const foreground = useLive(handset.foreground);
  const landscape = useLive(handset.landscape);
  const language = useLive(handset.phone.language);
  const app = useMemo(() => <App services={Promise.resolve(services)} />, [services]);
  const screen = useRef<HTMLDivElement>(null);
  useSafeArea(screen, landscape);
  return (
    <main className={styles.stage} aria-label="Phone" data-landscape={landscape || undefined}>
      <div className={styles.screen} ref={screen}>
        <div className={styles.app} lang={language} inert={foreground !== 'app'}>
          {app}
        </div>
        {COVERS[foreground]}
        <Banners />
        <SystemBars />
      </div>
    </main>
  );
}
