import { checkAndroidProject } from './android-project.ts';
import { checkAutolinking } from './autolinking.ts';
import { checkBundles, checkReleaseGate } from './bundles.ts';
import { checkIosProject } from './ios-project.ts';
import { checkNativeSyntax } from './native-syntax.ts';
import { ProjectCopy } from './project-copy.ts';

/** Quickest first. Each throws, or says what it found. */
const CHECKS: Record<string, (project: ProjectCopy) => string> = {
  autolinking: checkAutolinking,
  syntax: checkNativeSyntax,
  android: checkAndroidProject,
  ios: checkIosProject,
  release: checkReleaseGate,
  bundles: checkBundles,
};

const wanted = process.argv.slice(2);
if (!wanted.every((name) => Object.hasOwn(CHECKS, name))) {
  console.error(`Usage: npm run check:phone -- [${Object.keys(CHECKS).join('|')}]...`);
  process.exit(2);
}

const project = new ProjectCopy();
for (const [name, check] of Object.entries(CHECKS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  try {
    console.log(`ok      ${name}: ${check(project)}`);
  } catch (error) {
    console.error(`FAILED  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
project.remove();
