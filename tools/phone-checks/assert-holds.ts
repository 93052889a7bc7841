import assert from 'node:assert/strict';

export function assertHolds(what: string, text: string, parts: string[]): void {
  for (const part of parts) assert(text.includes(part), `${what} lacks ${part}`);
}
