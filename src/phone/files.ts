import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { watchSupport } from '../../modules/watch-support/index.ts';
import type { OpenSqlite } from '../storage/database.ts';
import { CHIME, ROAD_PACK } from './asset-ids.ts';

/** In a release, nothing is downloaded: iOS points into the app, and Android copies the file out of it. */
async function assetFileUri(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`The asset ${name} has no file.`);
  return localUri;
}

export const chimeFileUri = (): Promise<string> => assetFileUri(CHIME);

export const loadRoadPack = async (): Promise<Uint8Array> => new File(await assetFileUri(ROAD_PACK)).bytes();

export const openSqlite: OpenSqlite = async (place) =>
  place === 'disk'
    ? openDatabaseAsync('watch.db', {}, await watchSupport.noBackupDirectory())
    : openDatabaseAsync(':memory:');
