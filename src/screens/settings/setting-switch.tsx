import type { ReactNode } from 'react';
import type { Settings } from '../../watch/settings.ts';
import { SwitchRow } from '../parts/rows.tsx';
import { useSetting } from '../shell/services.ts';
import { useChangeSettings } from '../shell/storage.tsx';

interface SettingSwitchProps {
  name: Exclude<keyof Settings, 'enabledTypes'>;
  title: string;
  detail: string;
  left?: ReactNode;
  /** Greys the switch out and shows it as off, whatever is saved. */
  disabled?: boolean;
}

export function SettingSwitch({ name, ...row }: SettingSwitchProps): ReactNode {
  const changeSettings = useChangeSettings();
  return (
    <SwitchRow
      {...row}
      value={useSetting(name) && !row.disabled}
      onChange={(on) => changeSettings({ [name]: on })}
    />
  );
}
