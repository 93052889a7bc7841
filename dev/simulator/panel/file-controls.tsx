import { useRef, useState, type ReactNode } from 'react';
import type { IconName } from '../../../src/screens/parts/icon.tsx';
import { driveFile, packFile } from '../loaded-files.ts';
import { useSimulation } from '../simulation.ts';
import { Action, Hint } from './controls.tsx';
import styles from './panel.module.css';

interface FileActionProps {
  icon: IconName;
  label: string;
  load: (file: File) => Promise<void>;
  onFault: (fault: string) => void;
}

function FileAction({ icon, label, load, onFault }: FileActionProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const take = (target: HTMLInputElement): void => {
    const file = target.files?.[0];
    if (!file) return;
    // Lets the same file be chosen again once it has been mended.
    target.value = '';
    onFault('');
    load(file).catch((error: Error) => onFault(`${file.name}: ${error.message}`));
  };
  return (
    <>
      <Action icon={icon} onClick={() => input.current?.click()}>
        {label}
      </Action>
      <input ref={input} type="file" hidden onChange={({ target }) => take(target)} />
    </>
  );
}

/** The app opens its pack once, at launch. */
const relaunch = (): void => location.reload();

export function FileControls(): ReactNode {
  const { driver, recording, packName } = useSimulation();
  const [fault, setFault] = useState('');
  const loadDrive = async (file: File): Promise<void> => {
    const drive = await driveFile.keep(file);
    recording.set(drive);
    driver.changeDrive(drive);
  };
  return (
    <>
      <Hint>
        {packName
          ? `The app’s map is ${packName}. The invented drives are not on it, so load a drive recorded there.`
          : 'Play a GPX or CSV recording, or give the app a pack from npm run roads. Files stay in this browser.'}
      </Hint>
      <div className={styles.actions}>
        <FileAction icon="map-marker-path" label="Load a drive" load={loadDrive} onFault={setFault} />
        {packName ? (
          <Action icon="eject" onClick={() => void packFile.forget().then(relaunch)}>
            Unload the pack
          </Action>
        ) : (
          <FileAction
            icon="road-variant"
            label="Load a pack"
            load={(file) => packFile.keep(file).then(relaunch)}
            onFault={setFault}
          />
        )}
      </div>
      <p className={styles.fault} role="alert">
        {fault}
      </p>
    </>
  );
}
