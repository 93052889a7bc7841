/** Far below the 65,535 parameters that one statement may have. */
const MAX_BATCH_SIZE = 1000;

/**
 * Runs one batch at a time, in order of arrival. An item never waits for company: a batch holds whatever
 * came while the one before was running. Each item's promise settles as its batch does.
 */
export function inBatches<Item>(run: (items: Item[]) => Promise<unknown>): (item: Item) => Promise<void> {
  let gathering: Item[] | null = null;
  let latest = Promise.resolve();

  return (item) => {
    if (!gathering || gathering.length === MAX_BATCH_SIZE) {
      const items: Item[] = [];
      const start = async (): Promise<void> => {
        if (gathering === items) gathering = null;
        await run(items);
      };
      gathering = items;
      latest = latest.then(start, start);
    }
    gathering.push(item);
    return latest;
  };
}
