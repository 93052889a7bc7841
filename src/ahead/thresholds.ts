import { kmhToMps, SECOND_MS } from '../units.ts';

// What counts as ahead

/** Twice the longest announcement distance, so the screen shows a hazard before the voice names it. */
export const REACH_M = 3000;
/** Without a road to follow, this much to either side of the course is ahead. */
export const CONE_HALF_ANGLE_DEG = 30;
/** A hazard with a bearing concerns traffic heading within this angle of it. */
export const BEARING_TOLERANCE_DEG = 60;

// Stretches without a map

/** A stretch is drawn along one carriageway, and holds for the other too. */
export const ON_STRETCH_M = 40;
/** At a wider angle to the car's course, a stretch crosses its road. */
export const ALONG_STRETCH_DEG = 30;
/** A stretch that starts ahead continues the car's road if it leads away within this angle. */
export const LEADS_AWAY_DEG = 60;
/** The direction in which a stretch sets off is taken over this length, so that a kink does not decide it. */
export const STRETCH_START_M = 100;

// Which road the car is on

/** Beyond any believable sum of map error and a usable fix's error. */
export const MATCH_RADIUS_M = 70;
/** How far a car may well be from the mapped line: lanes, and the map's own error. */
export const MAP_ERROR_M = 18;
/** For fixes that state no accuracy. */
export const USUAL_ACCURACY_M = 10;
/** A change of lane, or a corner that the map cuts, shifts the car this much against the line between two fixes. */
export const DRIFT_M = 2.5;
/** Jitter is averaged over about this many fixes: enough to outlast a corner. */
export const JITTER_FIXES = 8;
/** The road between two fixes is at most this many times longer than the straight line. */
export const DETOUR_RATIO = 1.5;
/** A course at speed is this close to the mapped line's. */
export const COURSE_ERROR_DEG = 8;
/** How well a road that the pack lacks explains a fix. A perfect fit is 1, and one 35 m off is this. */
export const OFF_ROAD_FIT = 0.15;
/** The chance, from one fix to the next, of turning into a street that is not in the pack. */
export const LEAVE_CHANCE = 0.01;
/** The chance, from one fix to the next, of coming out of such a street. */
export const JOIN_CHANCE = 0.01;
/** Streets do not join a road in a tunnel or on a bridge: they pass over or under it. */
export const SEALED_JOIN_CHANCE = 0.0001;
/** The odds of leaving one's road at a junction, against keeping to it. */
export const TURN_ODDS = 0.3;
/** A fix counts in full only after this much travel, so that waiting at a light proves nothing. */
export const FULL_EVIDENCE_M = 15;
/** After a longer gap between fixes, where the car was says little about where it is. */
export const MAX_GAP_M = 400;
/** A less likely road is forgotten. */
export const NEGLIGIBLE_CHANCE = 1e-6;

// The road ahead

/** A sharper turn at a junction leads onto the opposite carriageway. */
export const SHARPEST_TURN_DEG = 130;
/** A way that turns less than this is straight on. */
export const STRAIGHT_ON_DEG = 35;
/** A way that has turned this far within `TURN_BACK_M` is leading back. */
export const TURN_BACK_DEG = 140;
/** Once round a large roundabout. */
export const TURN_BACK_M = 300;
/** A road's number can be missing for this long, in a roundabout or a staggered crossing. */
export const NUMBER_GAP_M = 250;
/** Nobody turns into a side street this fast, so a car that leaves the map faster is on a rebuilt road. */
export const TURNING_OFF_MPS = kmhToMps(60);

// Which road a hazard is on

/** A hazard is on the road that it names, both carriageways of it, up to this far away. */
export const NAMED_ROAD_M = 80;
/** Stations and cameras stand up to this far from the centre line. */
export const ROADSIDE_M = 60;
/** Further than this from its road, a hazard may be on another that the pack lacks. */
export const FIRMLY_PLACED_M = 30;
/** A provider's position cannot choose between roads whose distances differ by less. */
export const POSITION_ERROR_M = 15;
/** A stretch is placed on the map by points this far apart. */
export const PROBE_SPACING_M = 100;

// Doubt

/** A hazard this likely to be on the car's way is spoken without waiting. */
export const SURE_CHANCE = 0.95;
/** A hazard this likely is shown, and spoken once waiting would make it late. */
export const POSSIBLE_CHANCE = 0.3;
/** A less likely road cannot tip either of those, so it is not followed. */
export const WORTH_FOLLOWING_CHANCE = 0.01;
/** Leaves time for another phrase first, and still some 12 s to act. */
export const LAST_CALL_MS = 18 * SECOND_MS;
/** Even a close hazard waits this long, since crossing a road looks like joining it for a moment. */
export const SHORTEST_DOUBT_MS = 3 * SECOND_MS;
/** Waiting for a fix that is further off than this would use up the last call's margin. */
export const SPARSE_FIXES_MS = 6 * SECOND_MS;

// Bridges

/** Anything shorter is a culvert, which the ground keeps warm. */
export const SHORTEST_BRIDGE_M = 20;
/** A station further away says little about the weather at a bridge. */
export const BRIDGE_STATION_M = 15_000;
/** An assumption, not a measurement: a deck loses heat from both sides and gets none from the ground. */
export const BRIDGE_COLDER_C = 2;
