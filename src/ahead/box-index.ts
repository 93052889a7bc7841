import Flatbush from 'flatbush';
import type { Box } from '../geo/geometry.ts';

/** Gives the items whose own boxes touch a box. */
type BoxIndex<Item> = (box: Box) => Item[];

/** A usual stretch's pieces fit in one node, which needs no sorting. */
const NODE_SIZE = 32;
/** A main index is rebuilt once this share of it has come or gone. */
const REBUILD_SHARE = 0.1;

export function indexByBox<Item>(items: readonly Item[], boundsOf: (item: Item) => Box): BoxIndex<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length, NODE_SIZE);
  for (const item of items) index.add(...boundsOf(item));
  index.finish();
  return (box) => index.search(...box).map((position) => items[position]!);
}

/** For immutable items of which each refresh replaces a few. Newcomers get a small index of their own. */
export class RefreshedIndex<Item> {
  private readonly boundsOf: (item: Item) => Box;
  private current = new Set<Item>();
  private inMain = new Set<Item>();
  private main: BoxIndex<Item> = () => [];
  private newcomers: BoxIndex<Item> = () => [];

  constructor(boundsOf: (item: Item) => Box) {
    this.boundsOf = boundsOf;
  }

  replace(items: readonly Item[]): void {
    this.current = new Set(items);
    let added = items.filter((item) => !this.inMain.has(item));
    const removedCount = this.inMain.size + added.length - items.length;
    if (added.length + removedCount > this.inMain.size * REBUILD_SHARE) {
      this.inMain = this.current;
      this.main = indexByBox([...items], this.boundsOf);
      added = [];
    }
    this.newcomers = indexByBox(added, this.boundsOf);
  }

  search(box: Box): Item[] {
    return this.main(box)
      .filter((item) => this.current.has(item))
      .concat(this.newcomers(box));
  }
}
