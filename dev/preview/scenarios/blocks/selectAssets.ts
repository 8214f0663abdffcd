import type { AssetData } from '../../../fakes/library/libraryData';
import type { FakePhone } from '../../server/fakePhone';
import { getAlbumId, listNewestAssets } from '../../server/libraryChanges';

/** The newest `count` assets of the library, or of one album. */
export function selectAssets(phone: FakePhone, count: number, albumTitle?: string): AssetData[] {
  return listNewestAssets(phone, count, albumTitle === undefined ? undefined : getAlbumId(phone, albumTitle));
}
