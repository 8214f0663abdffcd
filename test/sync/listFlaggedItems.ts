import type { TestApp } from '../support/testApp';

export async function listFlaggedItems({ application }: TestApp) {
  const groups = await application.listFlaggedGroups();
  const pages = await Promise.all(groups.map(({ id }) => application.listFlaggedItems(id, 0, 1000)));
  return pages.flat();
}
