import type { ReactNode } from 'react';
import { phoneTexts } from '../../../src/phone/texts.ts';
import { useLive } from '../../../src/screens/shell/services.ts';
import { Now } from '../time.tsx';
import { Glyph } from '../glyph.tsx';
import { useSimulation } from '../simulation.ts';
import styles from './covers.module.css';
import { Notification } from './notifications.tsx';

export function LockScreen(): ReactNode {
  const { handset, services } = useSimulation();
  const texts = phoneTexts[useLive(handset.phone.language)];
  const { state } = useLive(services.watch.status);
  const note = useLive(handset.phone.banner.note);
  const standing = state === 'armed' ? texts.armed : texts.watching;
  return (
    <section className={`${styles.cover} ${styles.lockScreen}`} aria-label="Lock screen">
      <Glyph name="lock" />
      <div className={styles.bigClock}>
        <Now format="HH:mm" />
      </div>
      {state !== 'off' && <Notification title={standing.title} text={standing.body} />}
      {note && <Notification text={note} />}
      <button onClick={() => handset.foreground.set('app')}>Unlock</button>
    </section>
  );
}
