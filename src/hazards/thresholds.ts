import { HOUR_MS, MINUTE_MS } from '../units.ts';

/** A road this cold or colder can freeze; the margin above zero allows for sensor error. */
export const FREEZING_ROAD_C = 1;

/** Moisture settles on a road that is this close to the dew point, or below it. */
export const DEW_POINT_MARGIN_C = 1;

/** No real road is this much colder than the air, but broken sensors are published as if it were. */
export const BROKEN_SENSOR_GAP_C = 15;

/** Stations report every few minutes, and a dead one keeps serving its last reading. */
export const READING_LIFETIME_MS = 60 * MINUTE_MS;

/** How long a hazard without an end time is believed after a refresh last confirmed it. */
export const UNCONFIRMED_LIFETIME_MS = 12 * HOUR_MS;
