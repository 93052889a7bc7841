import { boxAround, boxContains, type Box, type LonLat } from '../geo/geometry.ts';
import { CELL_DEG, FETCH_RADIUS_M } from './thresholds.ts';

const down = (deg: number): number => Math.floor(deg / CELL_DEG) * CELL_DEG;
const up = (deg: number): number => Math.ceil(deg / CELL_DEG) * CELL_DEG;

/** Snaps to the cell before padding, so that everyone in a cell sends the same box. */
function privacyBox([lon, lat]: LonLat): Box {
  const corners = [0, CELL_DEG].flatMap((eastDeg) =>
    [0, CELL_DEG].map((northDeg) => boxAround([down(lon) + eastDeg, down(lat) + northDeg], FETCH_RADIUS_M)),
  );
  const side = (index: 0 | 1 | 2 | 3): number[] => corners.map((corner) => corner[index]);
  return [
    Math.max(-180, down(Math.min(...side(0)))),
    Math.max(-90, down(Math.min(...side(1)))),
    Math.min(180, up(Math.max(...side(2)))),
    Math.min(90, up(Math.max(...side(3)))),
  ];
}

/** The box to ask about. The last one is kept while it serves, since each new one reveals a cell. */
export const boxToAskAbout = (position: LonLat, lastBox: Box | null): Box =>
  lastBox && boxContains(lastBox, boxAround(position, FETCH_RADIUS_M)) ? lastBox : privacyBox(position);
