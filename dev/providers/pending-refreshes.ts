import type { Feed, RoadDataSource } from '../../src/sources/road-data-source.ts';

/** Lets a simulated clock wait for real HTTP, which it would otherwise outrun and find too slow. */
export function trackRefreshes(sources: RoadDataSource[]): {
  sources: RoadDataSource[];
  finished: () => Promise<unknown>;
} {
  const pending: Promise<unknown>[] = [];
  const tracked = (feed: Feed): Feed => ({
    ...feed,
    fetch(request) {
      const update = feed.fetch(request);
      pending.push(update);
      return update;
    },
  });
  return {
    sources: sources.map((source) => ({ ...source, feeds: source.feeds.map(tracked) })),
    finished: () => Promise.allSettled(pending.splice(0)),
  };
}
