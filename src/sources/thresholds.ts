import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units.ts';

// Replies

/** Unpacked. The largest real reply, all of Finland's station readings, is about 7 MB. */
export const MAX_REPLY_BYTES = 32_000_000;
/** No provider has more than about 3,500 records of one kind in the whole country. */
export const MAX_RECORDS = 100_000;
/** Explaining a malformed record is slow, and a reply with this many has changed shape. */
export const MAX_MALFORMED_RECORDS = 5000;
/** A 40 km stretch takes 9,000 characters. Hermes reads a line in a time that grows with its square. */
export const MAX_WKT_LENGTH = 500_000;

/** A hazard that vanishes beside a record with no readable id may be that record, and stays this long. */
export const DOUBT_MS = 15 * MINUTE_MS;

// Saving data

/** How long changes are added to one whole listing. Trafikverket forgets a deletion after 24 hours. */
export const LISTING_LIFETIME_MS = 6 * HOUR_MS;
export const STATION_LIST_LIFETIME_MS = DAY_MS;

// Directions

/** Between closer points, a line's bearing is drawing noise. */
export const MIN_LEG_M = 10;
/** A line that strays further from its overall bearing has no one heading, and applies both ways. */
export const STRAIGHT_LINE_DEG = 50;

// Stations

/** Outside this range a temperature is a sensor's error code. */
export const PLAUSIBLE_TEMP_C = { min: -60, max: 70 };
/** A sensor that lags this far behind the others at its station has stopped. */
export const SENSOR_LAG_MS = 30 * MINUTE_MS;
/** Ice or snow on a warmer road is a dirty or broken sensor. */
export const WARMEST_ICY_ROAD_C = 5;
