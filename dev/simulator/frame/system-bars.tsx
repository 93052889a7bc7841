import type { ReactNode } from 'react';
import { useLive } from '../../../src/screens/shell/services.ts';
import { Now } from '../time.tsx';
import { Glyph } from '../glyph.tsx';
import { useSimulation } from '../simulation.ts';
import styles from './frame.module.css';

export function SystemBars(): ReactNode {
  const { handset } = useSimulation();
  const online = useLive(handset.phone.online);
  const inCall = useLive(handset.inCall);
  const audioRoute = useLive(handset.audioRoute);
  return (
    <div className={styles.systemBars} aria-hidden>
      <div className={styles.statusBar}>
        <span>
          <Now format="HH:mm" />
          {inCall && <Glyph name="phone-in-talk" size={16} />}
        </span>
        <span>
          {audioRoute !== 'speaker' && (
            <Glyph name={audioRoute === 'car' ? 'bluetooth' : 'headphones'} size={16} />
          )}
          <Glyph name={online ? 'signal' : 'signal-off'} size={16} />
          <Glyph name="battery-charging" size={16} />
        </span>
      </div>
      <div className={styles.homeBar} />
    </div>
  );
}
