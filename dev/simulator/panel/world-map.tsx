import { useMemo, type ReactNode } from 'react';
import type { Box, LonLat } from '../../../src/geo/geometry.ts';
import { Sheet } from '../../../src/screens/driving/map-geometry.ts';
import { SIGNS } from '../../../src/screens/parts/hazard-sign.tsx';
import { useLive } from '../../../src/screens/shell/services.ts';
import { lineOf, type Drive } from '../../world/drive.ts';
import type { StagedHazard } from '../../world/staged-hazard.ts';
import { LAKES, RIVER } from '../../world/water.ts';
import { CarMarker } from '../car-marker.tsx';
import { useSimulation } from '../simulation.ts';
import styles from './world-map.module.css';

// In the picture's own units, which are about a pixel each.
const WIDTH = 480;
const HEIGHT = 240;
const MARGIN = 32;
const SIGN = 26;

const MIN_METRES_PER_UNIT = 2;
/** A wider view of a real pack would decode much of the country. */
const MAX_ROADS_RADIUS_M = 40_000;

const boxOf = (line: LonLat[]): Box =>
  line.reduce<Box>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

interface View {
  sheet: Sheet;
  metresPerUnit: number;
}

function viewOf(line: LonLat[]): View {
  const [west, south, east, north] = boxOf(line);
  const sheet = new Sheet([(west + east) / 2, (south + north) / 2]);
  const [halfWidthM, halfHeightM] = sheet.place([east, south]);
  const fits = [halfWidthM / (WIDTH / 2 - MARGIN), halfHeightM / (HEIGHT / 2 - MARGIN)];
  return { sheet, metresPerUnit: Math.max(...fits, MIN_METRES_PER_UNIT) };
}

function placeIn({ sheet, metresPerUnit }: View, position: LonLat): [x: number, y: number] {
  const [eastM, southM] = sheet.place(position);
  return [eastM / metresPerUnit, southM / metresPerUnit];
}

/** Stands on its place, and is left out if the picture's edge would cut it. */
function Sign({ hazard, view }: { hazard: StagedHazard; view: View }): ReactNode {
  const [x, y] = placeIn(view, hazard.line[0]);
  if (Math.abs(x) > (WIDTH - SIGN) / 2 || Math.abs(y - SIGN / 2) > (HEIGHT - SIGN) / 2) return null;
  return (
    <g transform={`translate(${x - SIGN / 2} ${y - SIGN}) scale(${SIGN / 100})`}>{SIGNS[hazard.type]}</g>
  );
}

function MovingCar({ view }: { view: View }): ReactNode {
  const { position, courseDeg } = useLive(useSimulation().moment, ({ place }) => place);
  return (
    <CarMarker transform={`translate(${placeIn(view, position).join(' ')}) rotate(${courseDeg ?? 0})`} />
  );
}

/** The whole drive from above, with every invented hazard, whether or not the app should speak it. */
export function WorldMap({ drive }: { drive: Drive }): ReactNode {
  const simulation = useSimulation();
  const { roads } = simulation.services;
  const hazards = useLive(simulation.hazards);
  const { view, route, network } = useMemo(() => {
    const line = lineOf(drive);
    const view = viewOf(line);
    const radiusM = (view.metresPerUnit * WIDTH) / 2;
    const network = roads && radiusM <= MAX_ROADS_RADIUS_M ? view.sheet.traceRoads(roads, radiusM) : '';
    return { view, network, route: view.sheet.trace([line]) };
  }, [drive, roads]);
  const stretches = hazards.filter(({ type }) => type === 'slippery').map(({ line }) => line);
  return (
    <svg
      className={styles.map}
      viewBox={[-WIDTH / 2, -HEIGHT / 2, WIDTH, HEIGHT].join(' ')}
      role="img"
      aria-label={`${drive.name}, seen from above`}
    >
      <g transform={`scale(${1 / view.metresPerUnit})`}>
        {roads?.invented && (
          <>
            <path className={styles.lakes} d={view.sheet.trace(LAKES)} />
            <path className={styles.river} d={view.sheet.trace([RIVER])} />
          </>
        )}
        <path className={styles.roads} d={network} />
        <path className={styles.route} d={route} />
        <path className={styles.stretches} d={view.sheet.trace(stretches)} />
      </g>
      {hazards.map((hazard) => (
        <Sign key={hazard.id} hazard={hazard} view={view} />
      ))}
      <MovingCar view={view} />
    </svg>
  );
}
