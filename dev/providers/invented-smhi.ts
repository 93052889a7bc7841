// An invented warning in SMHI's wire shape.
import type { LonLat } from '../../src/geo/geometry.ts';
import { isoTime, type WireRecord } from './wire.ts';

const EVENTS = {
  BLACK_ICE: { sv: 'Plötslig ishalka', en: 'Black ice' },
  SNOW: { sv: 'Snöfall', en: 'Snowfall' },
  WIND: { sv: 'Vind', en: 'Wind' },
  ICE_ACCRETION: { sv: 'Nedisning', en: 'Ice accretion' },
};

const LEVELS = {
  MESSAGE: { sv: 'Meddelande', en: 'Message' },
  YELLOW: { sv: 'Gul', en: 'Yellow' },
  ORANGE: { sv: 'Orange', en: 'Orange' },
  RED: { sv: 'Röd', en: 'Red' },
};

interface WarningFacts {
  id: number;
  /** The corners of the area, without the first one repeated. */
  outline: LonLat[];
  event?: keyof typeof EVENTS;
  level?: keyof typeof LEVELS;
  text?: { sv: string; en: string };
  fromMs?: number;
  toMs?: number;
}

/** `areaFields` replace those of the warning's one area. */
export function inventedSmhiWarning(facts: WarningFacts, areaFields: WireRecord = {}): WireRecord {
  const { id, outline, event = 'BLACK_ICE', level = 'YELLOW', fromMs, toMs } = facts;
  const text = facts.text ?? { sv: 'En påhittad varning.', en: 'An invented warning.' };
  const area = {
    id,
    approximateStart: isoTime(fromMs),
    approximateEnd: isoTime(toMs),
    warningLevel: { ...LEVELS[level], code: level },
    eventDescription: { ...EVENTS[event], code: event },
    descriptions: [
      { title: { sv: 'Händelsebeskrivning', en: 'Description of incident', code: 'INCIDENT' }, text },
    ],
    area: { type: 'Feature', geometry: { type: 'Polygon', coordinates: [[...outline, outline[0]]] } },
    ...areaFields,
  };
  return { id, event: { ...EVENTS[event], code: event }, descriptions: [], warningAreas: [area] };
}
