import { useMemo, type ReactNode } from 'react';
import type { Box, LonLat } from '../../../src/geo/geometry.ts';
import { Sheet } from '../../../src/screens/driving/map-geometry.ts';
import { SIGNS } from '../../../src/screens/parts/hazard-sign.tsx';
import { useLive } from '../../../src/screens/shell/services.ts';
import { lineOf, type Drive } from '../../world/drive.ts';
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

const moveTo = (position: LonLat, { sheet, metresPerUnit }: View): string =>
  `translate(${sheet
    .place(position)
    .map((metres) => metres / metresPerUnit)
    .join(' ')})`;

function MovingCar({ view }: { view: View }): ReactNode {
  const { position, courseDeg } = useLive(useSimulation().moment, ({ place }) => place);
  return <CarMarker transform={`${moveTo(position, view)} rotate(${courseDeg ?? 0})`} />;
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
      {hazards.map(({ id, type, line }) => (
        <g key={id} transform={moveTo(line[0], view)}>
          <g transform={`scale(${SIGN / 100}) translate(-50 -104)`}>{SIGNS[type]}</g>
        </g>
      ))}
      <MovingCar view={view} />
    </svg>
  );
}
