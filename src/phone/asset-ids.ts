/* eslint-disable @typescript-eslint/no-require-imports -- Metro turns these into assets. An import of the pack would fail the checks until it has been built. */
export const ROAD_PACK = require('../../assets/roads.pack') as number;
export const CHIME = require('../../assets/chime.wav') as number;
