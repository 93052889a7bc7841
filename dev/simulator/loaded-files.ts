import { del, get, set } from 'idb-keyval';
import { openRoadPack } from '../../src/roads/open-road-pack.ts';
import { readDrive, refuseIfTooLarge } from '../drives/read-drive.ts';
import { recordedDrive } from '../world/recorded-drive.ts';
import { INSTALLATION } from './dev-settings.ts';

/** A file of the user's, which stays in the browser across reloads. */
interface FileSlot<Content> {
  /** Rejects with the cause if the file is unfit, and then keeps the earlier one. */
  keep(file: File): Promise<Content>;
  recall(): Promise<Content | null>;
  forget(): Promise<void>;
}

function fileSlot<Content>(
  kind: string,
  read: (name: string, bytes: Uint8Array) => Content,
): FileSlot<Content> {
  const key = `${INSTALLATION}-${kind}`;
  return {
    async keep(file) {
      refuseIfTooLarge(file.size);
      const bytes = new Uint8Array(await file.arrayBuffer());
      const content = read(file.name, bytes);
      await set(key, [file.name, bytes]);
      return content;
    },
    recall: () =>
      get<Parameters<typeof read>>(key)
        .then((kept) => (kept ? read(...kept) : null))
        // A pack from before a change of format must not keep the simulator from opening.
        .catch(() => null),
    forget: () => del(key),
  };
}

export const driveFile = fileSlot('drive', (name, bytes) => recordedDrive(name, readDrive(bytes)));

export const packFile = fileSlot('pack', (name, bytes) => {
  openRoadPack(bytes);
  return { name, bytes };
});
