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
