import { execFile } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { KEY, overHttp } from './harness.ts';

/** Every address is set, so that the command never reaches a real service. */
function runCheck({ trafikverketUrl, smhiUrl, fintrafficUrl }, ...options) {
  const env = {
    TRAFIKVERKET_KEY: KEY,
    TRAFIKVERKET_URL: trafikverketUrl,
    SMHI_URL: smhiUrl,
    FINTRAFFIC_URL: fintrafficUrl,
  };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['tools/sources-check/main.ts', ...options],
      { env },
      (error, stdout, stderr) => resolve({ status: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

describe('npm run sources:check', () => {
  it('prints what each feed gives, and tries its ETag when asked to', async () => {
    const { status, output } = await runCheck((await overHttp()).settings, '--twice');
    expect(status).toBe(0);
    expect(output.match(/hazards: 2 /g)).toHaveLength(14);
    expect(output).toContain('stations: 2 (2 with road temperature, 2 with dew point)');
    expect(output.match(/HTTP 304/g)).toHaveLength(3);
  });

  it('goes on after an error, names skipped records, hides the key and ends with a failure', async () => {
    const { providers, settings } = await overHttp();
    providers.faults = { situations: 'badKey' };
    providers.records.roadConditions[0].ConditionCode = 'icy';
    const { status, output } = await runCheck(settings);
    expect(status).toBe(1);
    expect(output).toContain('FAILED (refused): HTTP 401: Invalid authentication');
    expect(output).toContain('trafikverket:condition:1 ConditionCode');
    expect(output.match(/hazards: /g)).toHaveLength(6);
    expect(output).not.toContain(KEY);
  });
});
