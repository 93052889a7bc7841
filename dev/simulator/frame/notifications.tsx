import type { ReactNode } from 'react';
import { phoneTexts } from '../../../src/phone/texts.ts';
import { Logo } from '../../../src/screens/parts/logo.tsx';
import { useLive } from '../../../src/screens/shell/services.ts';
import { useSimulation } from '../simulation.ts';
import styles from './covers.module.css';

/** Shows nothing unless the user has allowed notifications. */
export function Notification({ title, text }: { title?: string; text: string }): ReactNode {
  const { phone } = useSimulation().handset;
  const language = useLive(phone.language);
  const { notifications } = useLive(phone.permissions.state);
  if (notifications !== 'granted') return null;
  return (
    <div className={styles.notification} lang={language}>
      <Logo size={36} />
      <p>
        <b>{title ?? phoneTexts[language].appName}</b>
        <span>{text}</span>
      </p>
    </div>
  );
}

export function Banners(): ReactNode {
  const banners = useLive(useSimulation().handset.phone.banner.showing);
  return (
    <div className={styles.banners} role="status" aria-label="Banners">
      {banners.map(({ id, text }) => (
        <Notification key={id} text={text} />
      ))}
    </div>
  );
}
