import assert from 'node:assert/strict';
import { assertHolds } from './assert-holds.ts';
import type { ProjectCopy } from './project-copy.ts';

const OWN_CLASSES = {
  android: ['watchsupport.WatchSupportModule"', 'watchsupport.WatchSupportPackage"'],
  apple: ['"WatchSupport"', '"WatchSupportModule"'],
};

export function checkAutolinking(project: ProjectCopy): string {
  // It exits with 0 also when it finds two versions of a native package.
  const verdict = project.run('expo-modules-autolinking verify');
  assert(verdict.includes('Everything is fine'), verdict);
  for (const [system, classes] of Object.entries(OWN_CLASSES)) {
    const linked = project.run(`expo-modules-autolinking resolve --platform ${system} --json`);
    assertHolds(`The ${system} build`, linked, classes);
    assert(!linked.includes('"expo-updates"'), 'expo-updates would contact a server at each launch');
  }
  return 'no native package is doubled, and both systems link the local module';
}
