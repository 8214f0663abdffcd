import { pathToFileURL } from 'node:url';

export type CreateThumbnailUri = (absolutePath: string, pixelSize: number) => string | null;

export function createFileUri(absolutePath: string): string {
  return pathToFileURL(absolutePath).href;
}
