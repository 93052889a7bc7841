import { chromium } from 'playwright-core';
import which from 'which';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function launchChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  const candidates = chosen ? [chosen] : USUAL_NAMES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    const line = 'The browser tests need Chromium: put it on PATH, or set CHROMIUM_PATH to the program.';
    throw Object.assign(new Error(line), { stack: line });
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
    ],
  });
}
