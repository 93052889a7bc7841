import type { ReactNode } from 'react';
import { HazardSign } from '../../../src/screens/parts/hazard-sign.tsx';
import { useLive } from '../../../src/screens/shell/services.ts';
import { Time } from '../time.tsx';
import { Glyph } from '../glyph.tsx';
import { useSimulation } from '../simulation.ts';
import type { TimelineEntry } from '../timeline.ts';
import { Hint } from './controls.tsx';
import styles from './logs.module.css';

const SOUND_HINTS = {
  on: null,
  noVoices: 'No sound: this browser has no voices. Phrases still show here.',
  blocked: 'No sound: the browser did not play the last phrase. A click on the page may let it.',
};

const KINDS = {
  phrase: { icon: 'volume-high', verdict: null },
  silence: { icon: 'volume-off', verdict: 'Rightly silent.' },
  wrongWarning: { icon: 'alert-circle', verdict: 'Should have been silent.' },
  event: { icon: 'circle-small', verdict: null },
} as const;

function Entry({ entry }: { entry: TimelineEntry }): ReactNode {
  const { icon, verdict } = KINDS[entry.kind];
  const phrase = entry.kind === 'phrase' ? entry : null;
  return (
    <div className={styles.entry} data-kind={entry.kind}>
      {phrase?.hazardType ? <HazardSign type={phrase.hazardType} size={28} /> : <Glyph name={icon} />}
      <p>
        {verdict && <b>{verdict} </b>}
        {entry.text}
        {phrase && phrase.outcome !== 'done' && <small> {phrase.outcome ? 'cut off' : 'speaking'}</small>}
      </p>
      <Time atMs={entry.atMs} />
    </div>
  );
}

export function TimelineList(): ReactNode {
  const { timeline, handset } = useSimulation();
  const entries = useLive(timeline.entries);
  const soundHint = SOUND_HINTS[useLive(handset.voice.sound)];
  return (
    <>
      {soundHint && <Hint>{soundHint}</Hint>}
      {/* A screen reader would talk over the voice. */}
      <div
        className={styles.log}
        role="log"
        aria-label="Spoken"
        aria-live={soundHint ? 'polite' : 'off'}
        tabIndex={0}
      >
        {entries.length === 0 && <Hint>Nothing yet. Press Play to drive off.</Hint>}
        {entries.map((entry) => (
          <Entry key={entry.number} entry={entry} />
        ))}
      </div>
    </>
  );
}
