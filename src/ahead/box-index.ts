import Flatbush from 'flatbush';
import type { Box } from '../geo/geometry.ts';

/** Gives the items whose own boxes touch a box. */
export type BoxIndex<Item> = (box: Box) => Item[];

export function indexByBox<Item>(items: readonly Item[], boundsOf: (item: Item) => Box): BoxIndex<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boundsOf(item));
  index.finish();
  return (box) => index.search(...box).map((position) => items[position]!);
}
