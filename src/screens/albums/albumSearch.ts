function normalizeTitle(title: string): string {
  return title.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Ignores letter case, accents and spaces around `searchText`. */
export function matchesSearch(title: string, searchText: string): boolean {
  return normalizeTitle(title).includes(normalizeTitle(searchText.trim()));
}
