import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { inBatches } from './batches.ts';

test('gathers what arrives during a batch, and runs it even if that batch fails', async () => {
  const first = Promise.withResolvers();
  const run = vi.fn().mockReturnValueOnce(first.promise);
  const add = inBatches(run);
  const early = add('a');
  await setImmediate();
  const late = [add('b'), add('c')];
  await setImmediate();
  expect(run.mock.calls).toEqual([[['a']]]);

  first.reject(new Error('down'));
  await expect(early).rejects.toThrow('down');
  await Promise.all(late);
  expect(run.mock.calls).toEqual([[['a']], [['b', 'c']]]);
});

test('splits a crowd into batches of at most 1000, in order', async () => {
  const batches = [];
  await Promise.all(range(2500).map(inBatches(async (items) => batches.push([...items]))));
  expect(batches.map((items) => items.length)).toEqual([1000, 1000, 500]);
  expect(batches.flat()).toEqual(range(2500));
});
