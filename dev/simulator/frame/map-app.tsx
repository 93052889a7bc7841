import { useMemo, type ReactNode } from 'react';
import { cellOf, Sheet } from '../../../src/screens/driving/map-geometry.ts';
import { useLive } from '../../../src/screens/shell/services.ts';
import { MINUTE_MS } from '../../../src/units.ts';
import { durationMsOf, lineOf } from '../../world/drive.ts';
import { CarMarker } from '../car-marker.tsx';
import { useSimulation } from '../simulation.ts';
import styles from './covers.module.css';

const METRES_PER_PX = 3;
const RADIUS_M = 1500;
const ROUTE_AHEAD_MS = 3 * MINUTE_MS;

/** Stands for any navigation app that a driver keeps in front. */
export function MapApp(): ReactNode {
  const { handset, services, car, moment } = useSimulation();
  const drive = useLive(car.drive);
  const place = useLive(moment, (now) => now.place);
  const [lon, lat] = cellOf(place.position);
  const { sheet, roads } = useMemo(() => {
    const sheet = new Sheet([lon, lat]);
    const roads = services.roads ? sheet.traceRoads(services.roads, RADIUS_M) : '';
    return { sheet, roads };
  }, [lon, lat, services]);
  const fixes = drive.fixes.filter(({ atMs }) => atMs >= place.atMs && atMs < place.atMs + ROUTE_AHEAD_MS);
  const [x, y] = sheet.place(place.position);
  return (
    <section className={`${styles.cover} ${styles.mapApp}`} aria-label="Map app">
      <svg aria-hidden>
        <svg x="50%" y="68%" overflow="visible">
          <g
            transform={`rotate(${-(place.courseDeg ?? 0)}) scale(${1 / METRES_PER_PX}) translate(${-x} ${-y})`}
          >
            <path className={styles.roads} d={roads} />
            <path className={styles.route} d={sheet.trace([lineOf({ fixes })])} />
          </g>
          <CarMarker transform="scale(1.6)" />
        </svg>
      </svg>
      <footer>
        <p>
          <b>{Math.ceil((durationMsOf(drive) - place.atMs) / MINUTE_MS)} min to go</b>
          Some map app
        </p>
        <button onClick={() => handset.foreground.set('app')}>Return to the app</button>
      </footer>
    </section>
  );
}
