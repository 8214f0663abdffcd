import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import type { FileDigest } from '../../src/ports/drive';

const CHUNK_BYTE_SIZE = 1024 * 1024;

export type ChunkConsumer = (chunk: Buffer) => Promise<void>;
/** Passes a stream's chunks to `consumeChunk` in order, and awaits each call. */
export type ChunkReader = (consumeChunk: ChunkConsumer) => Promise<void>;

/** Reads the next chunk while `consumeChunk` handles the current one. */
export async function readFileChunks(absolutePath: string, consumeChunk: ChunkConsumer): Promise<void> {
  const file = await open(absolutePath, 'r');
  try {
    const { size } = await file.stat();
    const readChunk = async (position: number): Promise<Buffer> => {
      const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTE_SIZE, size - position));
      const { bytesRead } = await file.read(buffer, 0, buffer.length, position);
      return buffer.subarray(0, bytesRead);
    };

    let position = 0;
    let chunk = await readChunk(position);
    while (chunk.length > 0) {
      position += chunk.length;
      [chunk] = await Promise.all([readChunk(position), consumeChunk(chunk)]);
    }
  } finally {
    await file.close();
  }
}

/** Hashes each chunk while `consumeChunk` handles it. */
export async function hashChunks(readChunks: ChunkReader, consumeChunk: ChunkConsumer): Promise<FileDigest> {
  const hash = createHash('sha256');
  let byteSize = 0;
  await readChunks(async (chunk) => {
    const consumption = consumeChunk(chunk);
    hash.update(chunk);
    byteSize += chunk.length;
    await consumption;
  });
  return { byteSize, contentHash: hash.digest('hex') };
}
