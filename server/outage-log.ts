import { describeFailure } from './failure.ts';

/** Returns a function that tells whether database work succeeded. An outage is logged as it starts and ends. */
export function createOutageLog(): (work: Promise<void>) => Promise<boolean> {
  let failing = false;
  return async (work) => {
    try {
      await work;
      if (failing) console.error('The database is available again');
      failing = false;
    } catch (error) {
      if (!failing) console.error(`The database is unavailable: ${describeFailure(error)}`);
      failing = true;
    }
    return !failing;
  };
}
