import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import sharp from 'sharp';
import type { CreateThumbnailUri } from '../../fakes/thumbnails';

export const THUMBNAIL_ROUTE = '/thumbnails';

/** A URL holds a random token and no path, so only a file that a fake has offered can be read. */
export function createThumbnailServer() {
  const tokensBySource = new Map<string, string>();
  const sourcesByToken = new Map<string, { absolutePath: string; pixelSize: number }>();

  const createThumbnailUri: CreateThumbnailUri = (absolutePath, pixelSize) => {
    const sourceKey = `${pixelSize}:${absolutePath}`;
    const token = tokensBySource.get(sourceKey) ?? randomUUID();
    tokensBySource.set(sourceKey, token);
    sourcesByToken.set(token, { absolutePath, pixelSize: Math.round(pixelSize) });
    return `${THUMBNAIL_ROUTE}/${token}`;
  };

  async function serveThumbnail(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const source = sourcesByToken.get(request.url?.slice(1) ?? '');
    if (source === undefined) {
      response.writeHead(404).end();
      return;
    }
    try {
      const thumbnail = await sharp(source.absolutePath, { autoOrient: true })
        .resize(source.pixelSize, source.pixelSize, { fit: 'outside', withoutEnlargement: true })
        .jpeg({ quality: 85 })
        .toBuffer();
      response
        .writeHead(200, { 'Content-Type': 'image/jpeg', 'Cache-Control': 'max-age=3600' })
        .end(thumbnail);
    } catch {
      // sharp decodes neither HEIC nor video. The app shows its placeholder.
      response.writeHead(204).end();
    }
  }

  return { createThumbnailUri, serveThumbnail };
}
