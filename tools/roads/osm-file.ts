import { open, type FileHandle } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { ROAD_KEYS, type Tags } from './road-tags.ts';

type OsmElement =
  | { type: 'node'; id: number; lon: number; lat: number }
  | { type: 'way'; refs: number[]; tags?: Tags }
  | { type?: 'relation' };

const CHUNK_BYTES = 256 * 1024;

/** The first block's type, which follows its four-byte length and two bytes of framing. */
const SIGNATURE = { text: 'OSMHeader', offset: 6 };

/** Streams an .osm.pbf file a block at a time, and tells what share of it has been read. */
export async function* readOsmBlocks(
  path: string,
  onProgress: (share: number) => void,
): AsyncGenerator<OsmElement[]> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    if (size === 0) throw new Error('the file is empty');
    // The parser would take another format's first bytes for a length, and buffer the whole file.
    if (!(await hasSignature(file))) throw new Error('not an OpenStreetMap extract in .osm.pbf format');
    const chunks = file.createReadStream({ start: 0, highWaterMark: CHUNK_BYTES });
    for await (const block of parseBlocks(chunks)) {
      onProgress(chunks.bytesRead / size);
      yield block;
    }
  } finally {
    await file.close();
  }
}

async function hasSignature(file: FileHandle): Promise<boolean> {
  const { buffer } = await file.read({
    buffer: Buffer.alloc(SIGNATURE.text.length),
    position: SIGNATURE.offset,
  });
  return buffer.toString() === SIGNATURE.text;
}

async function* parseBlocks(chunks: AsyncIterable<Buffer>): AsyncGenerator<OsmElement[]> {
  const parser = new OSMTransform({ withTags: { node: false, way: ROAD_KEYS, relation: false } });
  const nextBlock = (): OsmElement[] | null => parser.read() as OsmElement[] | null;
  try {
    // The parser throws from `write`, which inside a pipe would be an uncaught exception.
    for await (const chunk of chunks) {
      parser.write(chunk);
      for (let block = nextBlock(); block; block = nextBlock()) yield block;
    }
    await finished(parser.end().resume());
  } catch (cause) {
    throw new Error('the extract is cut off or damaged; download it again', { cause });
  }
}
