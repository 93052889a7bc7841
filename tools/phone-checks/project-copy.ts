import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROJECT = join(import.meta.dirname, '../..');
export const ROAD_PACK = 'assets/roads.pack';
export const APP_ID = 'org.example.check';

/** All that a release is built from. Leaving the rest out shows that the app does without it. */
const RELEASE_FILES = [
  'app-intents',
  'app.config.ts',
  'assets',
  'index.tsx',
  'metro.config.js',
  'modules',
  'package.json',
  'plugins',
  'src',
  'tsconfig.json',
];

/** So that the developer's own settings change no result. */
const ENVIRONMENT = {
  ...process.env,
  TRAFIKVERKET_KEY: 'invented',
  TRAFIKVERKET_URL: '',
  FEEDBACK_URL: '',
  APP_ID,
  APP_STORE_URL: '',
  NODE_ENV: undefined,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** The app in a temporary folder, without its road pack, so that no check touches the checkout. */
export class ProjectCopy {
  readonly root = realpathSync(mkdtempSync(join(tmpdir(), 'phone-check-')));

  constructor() {
    const filter = (source: string): boolean => source !== join(PROJECT, ROAD_PACK);
    for (const name of RELEASE_FILES)
      cpSync(join(PROJECT, name), this.path(name), { recursive: true, filter });
    symlinkSync(join(PROJECT, 'node_modules'), this.path('node_modules'), 'junction');
  }

  path(...parts: string[]): string {
    return join(this.root, ...parts);
  }

  read(file: string): string {
    return readFileSync(this.path(file), 'utf8');
  }

  /** `command` begins with a program from node_modules. */
  attempt(command: string): { succeeded: boolean; stdout: string; output: string } {
    const [program = '', ...parameters] = command.split(' ');
    const { status, stdout, stderr, error } = spawnSync(this.path('node_modules/.bin', program), parameters, {
      cwd: this.root,
      env: ENVIRONMENT as unknown as NodeJS.ProcessEnv,
      encoding: 'utf8',
    });
    if (error) throw error;
    return { succeeded: status === 0, stdout, output: stdout + stderr };
  }

  run(command: string): string {
    const { succeeded, stdout, output } = this.attempt(command);
    if (!succeeded) throw new Error(`\`${command}\` failed:\n${output}`);
    return stdout;
  }

  remove(): void {
    rmSync(this.root, { recursive: true, force: true });
  }
}
