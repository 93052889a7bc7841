import type { Box } from '../geo/geometry.ts';
import type { Hazard } from '../hazards/hazard.ts';
import { indexByBox, type BoxIndex } from './box-index.ts';
import { boxOf } from './lines.ts';
import { oncePer } from './once-per.ts';
import { linesOf } from './outline.ts';

/** The main index is rebuilt once this share of it has come or gone. */
const REBUILD_SHARE = 0.1;

const boundsOf = oncePer((hazard: Hazard) => boxOf(linesOf(hazard.geometry)));

/** Finds hazards by place. A refresh changes few of them, so newcomers get a small index of their own. */
export class HazardIndex {
  private current = new Set<Hazard>();
  private inMain = new Set<Hazard>();
  private main: BoxIndex<Hazard> = () => [];
  private newcomers: BoxIndex<Hazard> = () => [];

  replace(hazards: readonly Hazard[]): void {
    this.current = new Set(hazards);
    let added = hazards.filter((hazard) => !this.inMain.has(hazard));
    const removedCount = this.inMain.size + added.length - hazards.length;
    if (added.length + removedCount > this.inMain.size * REBUILD_SHARE) {
      this.inMain = this.current;
      this.main = indexByBox(hazards, boundsOf);
      added = [];
    }
    this.newcomers = indexByBox(added, boundsOf);
  }

  /** The hazards whose bounds touch the box. */
  search(box: Box): Hazard[] {
    return this.main(box)
      .filter((hazard) => this.current.has(hazard))
      .concat(this.newcomers(box));
  }
}
