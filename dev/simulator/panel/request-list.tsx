import { memo, type ReactNode } from 'react';
import { useLive } from '../../../src/screens/shell/services.ts';
import type { OutgoingRequest } from '../../stand-ins/browser-network.ts';
import { Time } from '../time.tsx';
import { devSettings } from '../dev-settings.ts';
import { useSimulation } from '../simulation.ts';
import { Hint } from './controls.tsx';
import styles from './logs.module.css';

const Request = memo(function Request({ request }: { request: OutgoingRequest }) {
  const { atMs, method, url, body, outcome } = request;
  const { host, pathname } = new URL(url);
  const subject = /objecttype="(\w+)"/.exec(body)?.[1] ?? pathname.split('/').at(-1);
  return (
    <details className={styles.request}>
      <summary>
        <span>
          <b>{subject}</b> {host}
        </span>
        <span>{outcome ?? '…'}</span>
        <Time atMs={atMs} />
      </summary>
      <pre>{`${method} ${url}\n\n${body}`.trim()}</pre>
    </details>
  );
});

export function RequestList(): ReactNode {
  const requests = useLive(useSimulation().world.network.requests);
  return (
    <>
      <Hint>
        All that the app sends, with the key masked. Open one to see the wide box that stands in for your
        position.{' '}
        {devSettings.trafikverketKey
          ? 'Trafikverket’s replies are real.'
          : 'Road data is answered inside this page.'}
      </Hint>
      <div className={styles.log} role="log" aria-label="Requests" aria-live="off" tabIndex={0}>
        {requests.length === 0 && <Hint>Nothing has been sent.</Hint>}
        {requests.map((request) => (
          <Request key={request.number} request={request} />
        ))}
      </div>
    </>
  );
}
