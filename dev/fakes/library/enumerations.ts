import { AppError } from '../../../src/ports/errors';
import type { Page } from '../../../src/ports/photoLibrary';

/** Pages through a snapshot that is taken at the first page, as a `PHFetchResult` is. */
export class Enumerations<Entry> {
  private readonly cursorsByPageKey = new Map<string, { entries: Entry[]; offset: number }>();
  private createdPageKeyCount = 0;

  getPage(pageKey: string | null, pageSize: number, listEntries: () => Entry[]): Page<Entry> {
    const { entries, offset } =
      pageKey === null ? { entries: listEntries(), offset: 0 } : this.takeCursor(pageKey);
    const endOffset = offset + pageSize;
    return {
      entries: entries.slice(offset, endOffset),
      nextPageKey: endOffset < entries.length ? this.storeCursor(entries, endOffset) : null,
    };
  }

  private storeCursor(entries: Entry[], offset: number): string {
    this.createdPageKeyCount += 1;
    const pageKey = `page-${this.createdPageKeyCount}`;
    this.cursorsByPageKey.set(pageKey, { entries, offset });
    return pageKey;
  }

  private takeCursor(pageKey: string): { entries: Entry[]; offset: number } {
    const cursor = this.cursorsByPageKey.get(pageKey);
    if (cursor === undefined) throw new AppError('invalidPayload', `pageKey=${pageKey} is unknown or used`);
    this.cursorsByPageKey.delete(pageKey);
    return cursor;
  }
}
