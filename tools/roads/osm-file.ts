import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { ROAD_KEYS, type Tags } from './road-tags.ts';

type OsmElement =
  | { type: 'node'; id: number; lon: number; lat: number }
  | { type: 'way'; refs: number[]; tags?: Tags }
  | { type?: 'relation' };

/** The first block's type, which follows its four-byte length and two bytes of framing. */
const SIGNATURE = { text: 'OSMHeader', range: { start: 6, end: 14 } };

/** Just past the format's limit. After a damaged length the parser would buffer the rest of the file. */
const MAX_BLOCK_BYTES = 33 * 2 ** 20;

/** Refuses a missing, empty or wrong file at once, before minutes are spent on the others. */
export async function checkOsmFile(path: string): Promise<void> {
  if ((await stat(path)).size === 0) throw new Error('the file is empty');
  if ((await text(createReadStream(path, SIGNATURE.range))) !== SIGNATURE.text) {
    throw new Error('not an OpenStreetMap extract in .osm.pbf format');
  }
}

/** Streams an .osm.pbf file a block at a time, and tells what share of it has been read. */
export async function* readOsmBlocks(
  path: string,
  onProgress: (share: number) => void,
): AsyncGenerator<OsmElement[]> {
  const { size } = await stat(path);
  const file = createReadStream(path);
  const parser = new OSMTransform({ withTags: { node: false, way: ROAD_KEYS, relation: false } });
  const nextBlock = (): OsmElement[] | null => parser.read() as OsmElement[] | null;
  let parsedBytes = 0;
  try {
    // The parser throws from `write`, which inside a pipe would be an uncaught exception.
    for await (const chunk of file) {
      parser.write(chunk);
      for (let block = nextBlock(); block; block = nextBlock()) {
        parsedBytes = file.bytesRead;
        yield block;
      }
      if (file.bytesRead - parsedBytes > MAX_BLOCK_BYTES) throw new Error('block too long');
      onProgress(parsedBytes / size);
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new Error('the extract is cut off or damaged, or is not compressed with the usual zlib', { cause });
  }
}
