const LOCK = 'simulator';

/**
 * A browser lets only one tab open the database. Resolves to whether this tab may; if not, the page
 * loads again when the other tab has closed.
 */
export function claimTab(): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      if (lock) return new Promise<never>(() => undefined);
      return navigator.locks.request(LOCK, () => location.reload());
    });
  });
}
