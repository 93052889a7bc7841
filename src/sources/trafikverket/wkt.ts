import { wktToGeoJSON } from 'betterknown';
import { z } from 'zod';
import { geometry, position } from '../geojson.ts';
import { MAX_WKT_LENGTH } from '../thresholds.ts';
import { peek } from '../values.ts';

/** Trafikverket's schema allows a height without the Z that announces it in standard WKT. */
const UNANNOUNCED_HEIGHT = /^([A-Z]+) ?(?=\(+[-\d.]+ [-\d.]+ [-\d.])/;

function toGeoJson(text: string): unknown {
  try {
    return wktToGeoJSON(text.replace(UNANNOUNCED_HEIGHT, '$1 Z '));
  } catch {
    return null;
  }
}

const wkt = z.string().max(MAX_WKT_LENGTH);

export const wktGeometry = wkt.transform(toGeoJson).pipe(geometry);

export const wktPoint = wkt.transform((text) => peek(toGeoJson(text), 'coordinates')).pipe(position);
