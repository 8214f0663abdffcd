import type { DirectoryEntry } from '../ports/drive';
import { forEachInSlices } from '../ports/forEachInSlices';
import { getNameKey } from './naming/sanitizeName';

/** A directory's entries, looked up without regard to letter case or Unicode form. */
export class Listing {
  /** Only a case-sensitive drive has several entries with one key. */
  private readonly entriesByNameKey = new Map<string, DirectoryEntry[]>();

  static async create(entries: DirectoryEntry[]): Promise<Listing> {
    const listing = new Listing();
    await forEachInSlices(entries, (entry) => {
      listing.addEntry(entry);
    });
    return listing;
  }

  /** Prefers the entry with exactly that name. */
  findEntry(name: string): DirectoryEntry | undefined {
    const entries = this.entriesByNameKey.get(getNameKey(name));
    return entries?.find((entry) => entry.name === name) ?? entries?.[0];
  }

  hasName(name: string): boolean {
    return this.findEntry(name) !== undefined;
  }

  listEntries(): DirectoryEntry[] {
    return [...this.entriesByNameKey.values()].flat();
  }

  addEntry(entry: DirectoryEntry): void {
    const nameKey = getNameKey(entry.name);
    this.entriesByNameKey.set(nameKey, [...(this.entriesByNameKey.get(nameKey) ?? []), entry]);
  }

  removeEntry(name: string): void {
    const nameKey = getNameKey(name);
    const removed = this.findEntry(name);
    this.entriesByNameKey.set(
      nameKey,
      this.entriesByNameKey.get(nameKey)?.filter((entry) => entry !== removed) ?? [],
    );
  }
}
