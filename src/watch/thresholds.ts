import { DAY_MS, kmhToMps, MINUTE_MS, SECOND_MS } from '../units.ts';

// Warnings

/** Above this, the longer announcement distance applies. */
export const FAST_ROAD_MPS = kmhToMps(70);
export const FAST_ANNOUNCE_M = 1500;
export const SLOW_ANNOUNCE_M = 700;
export const CAMERA_ANNOUNCE_M = 500;
/** Below this a car is parking or queueing, and its course is noise. */
export const CREEPING_MPS = kmhToMps(10);
/** A worse fix cannot tell neighbouring roads apart. */
export const USABLE_ACCURACY_M = 50;
export const FIX_LIFETIME_MS = 20 * SECOND_MS;

// Repeats

/** Two reports this close are one thing to the driver. */
export const MERGE_GAP_M = 500;
/** Further than this after a phrase, the driver no longer has it in mind. */
export const MERGE_REACH_M = 5000;
export const CAMERA_REPEAT_MS = 10 * MINUTE_MS;
/** A car that has not been this far away is still in the same queue before the camera. */
export const CAMERA_LEFT_M = 1000;
/** A driver who was told of ice this recently needs no word about each bridge. */
export const BRIDGE_QUIET_MS = 30 * MINUTE_MS;

// Speech and banners

/** Longer than the voice's own watchdog, so it matters only if that fails too. */
export const PHRASE_DEADLINE_MS = 20 * SECOND_MS;
/** How often a phrase is tried during a call. */
export const BUSY_RETRY_MS = 2 * SECOND_MS;
/** The pause after each failure of one phrase. A warning is then given up, since it may have been audible. */
export const FAILURE_RETRY_MS = [2 * SECOND_MS, 5 * SECOND_MS, 15 * SECOND_MS];
/** A notice is never given up: the driver would go on trusting the silence. */
export const NOTICE_RETRY_MS = MINUTE_MS;
/** "Watch started" after a long call would only confuse. */
export const EVENT_NOTICE_LIFETIME_MS = 30 * SECOND_MS;
export const VOICE_CHECK_INTERVAL_MS = 30 * SECOND_MS;
/** Below this share of the media volume, road noise drowns the voice. */
export const AUDIBLE_VOLUME = 0.1;
export const BANNER_MS = 8 * SECOND_MS;

// Motion

/** Long enough to average out position noise, short enough to follow braking. */
export const SPEED_BASELINE_MS = 3 * SECOND_MS;
/** Over a shorter distance, position noise decides the bearing. */
export const COURSE_BASELINE_M = 8;
/** A jumping position hardly ever lines up over this many legs. */
export const PROGRESS_LEGS = 6;
export const MIN_PROGRESS_LEGS = 2;
/** Net distance over path length. A small roundabout gives about 0.75. */
export const PROGRESS_STRAIGHTNESS = 0.7;
/** One leg this many times faster than every other is a jump. */
export const JUMP_SPEED_RATIO = 4;

// Starting and stopping

export const DRIVING_MPS = kmhToMps(15);
export const AUTO_START_MS = 30 * SECOND_MS;
/** Armed phones deliver fixes sparsely. */
export const AUTO_START_MAX_GAP_MS = 60 * SECOND_MS;
/** Moving this far, beyond the fixes' own error, is worth a look at the speed. */
export const STIRRED_M = 200;
/** Full-rate GPS costs battery, so a look that finds no drive ends. */
export const SPEED_CHECK_MS = 2 * MINUTE_MS;
export const STANDING_MPS = kmhToMps(3);
/** A resting receiver drifts less than this. */
export const DRIFT_M = 30;
/** A parked phone that locates itself by masts or Wi-Fi jumps less than this. */
export const ROUGH_PROGRESS_M = 1500;
export const AUTO_STOP_MS = 15 * MINUTE_MS;
/** Nobody enters a garage this fast, so losing GPS above it is a tunnel. */
export const TUNNEL_MPS = kmhToMps(30);
export const TUNNEL_STOP_MS = 60 * MINUTE_MS;
/** A longer gap between ticks means that the app slept or the clock jumped. */
export const WAKE_GAP_MS = MINUTE_MS;
/** After such a gap, new fixes get this long to show that the car is still moving. */
export const WAKE_GRACE_MS = 10 * SECOND_MS;
/** Stop must not be undone by the drive that it was pressed in. */
export const REARM_AFTER_STOP_MS = 5 * MINUTE_MS;
export const FIRST_FIX_MS = MINUTE_MS;
/** Longer than nearly every tunnel takes. */
export const GPS_LOST_MS = 5 * MINUTE_MS;
export const LOCATION_RETRY_MS = 10 * SECOND_MS;

// Trips

/** How much of a trip's time and distance a sudden process death can lose. */
export const HEARTBEAT_MS = 2 * MINUTE_MS;
export const STATION_NOTE_INTERVAL_MS = 30 * SECOND_MS;

// Road data

export const CELL_DEG = 0.5;
export const FETCH_RADIUS_M = 100_000;
/** Data ends this close to the car only after a journey with the watch off or without a network. */
export const BOX_EDGE_M = 10_000;
export const NEARBY_RADIUS_M = 50_000;
export const NEARBY_INTERVAL_MS = 30 * SECOND_MS;
export const WATCHING_REFRESH_MS = 5 * MINUTE_MS;
export const ARMED_REFRESH_MS = 30 * MINUTE_MS;
export const DAILY_REFRESH_MS = DAY_MS;
export const REQUEST_DEADLINE_MS = 10 * SECOND_MS;
export const REFUSED_RETRY_MS = 15 * MINUTE_MS;
/** Doubles with each failure, up to the refresh interval: most holes in mobile coverage are short. */
export const FIRST_RETRY_MS = MINUTE_MS;
export const OUT_OF_DATE_MS = 30 * MINUTE_MS;
/** Cameras stay for years, so a few missed days do no harm. */
export const DAILY_OUT_OF_DATE_MS = 7 * DAY_MS;
/** Single stations die, but this many do not go silent together unless the provider has stalled. */
export const MANY_STATIONS = 20;
/** The border data is no finer than this. */
export const COUNTRY_CHECK_M = 500;
