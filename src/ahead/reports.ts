import type { Hazard, Station } from '../hazards/hazard.ts';
import { RefreshedIndex } from './box-index.ts';
import { boxOf } from './lines.ts';
import { oncePer } from './once-per.ts';
import { linesOf } from './outline.ts';

/** All that the providers report, by place. */
export interface Reports {
  hazards: RefreshedIndex<Hazard>;
  stations: RefreshedIndex<Station>;
}

export const createReports = (): Reports => ({
  hazards: new RefreshedIndex(oncePer((hazard: Hazard) => boxOf(linesOf(hazard.geometry)))),
  stations: new RefreshedIndex(({ position }: Station) => [...position, ...position]),
});
