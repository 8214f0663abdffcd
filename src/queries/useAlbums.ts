import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ALL_PHOTOS_ID } from '../library/allPhotos';
import type { AlbumItem, AlbumItemQuery, AlbumSummary, ItemDetail } from '../library/types';
import { useApplication } from './ApplicationProvider';

const ALBUMS_KEY = ['albums'];

/** All Photos first. Undefined while loading. */
export function useAlbums(): AlbumSummary[] | undefined {
  return useQuery({ queryKey: ALBUMS_KEY, queryFn: useApplication().listAlbums }).data;
}

/** Undefined while loading. */
export function useAllPhotosAlbum(): AlbumSummary | undefined {
  return useAlbums()?.find(({ id }) => id === ALL_PHOTOS_ID);
}

interface AlbumSelection {
  albumIds: string[];
  isEnabled: boolean;
}

/** The change shows at once. If saving fails, it is reverted and a toast says why. */
export function useSetAlbumSelection(): (selection: AlbumSelection) => void {
  const application = useApplication();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ albumIds, isEnabled }: AlbumSelection) =>
      application.setAlbumSelection(albumIds, { isEnabled }),
    onMutate: ({ albumIds, isEnabled }) => {
      queryClient.setQueryData<AlbumSummary[]>(ALBUMS_KEY, (albums) =>
        albums?.map((album) => (albumIds.includes(album.id) ? { ...album, isEnabled } : album)),
      );
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ALBUMS_KEY }),
  }).mutate;
}

/** Callers with an equal `query` share one page, which is dropped when the last of them unmounts. */
export function useAlbumItems(query: AlbumItemQuery): AlbumItem[] | undefined {
  const application = useApplication();
  return useQuery({ queryKey: ['albumItems', query], queryFn: () => application.listAlbumItems(query) }).data;
}

/** Undefined while loading; null when the album no longer has the item. */
export function useItemDetail(albumId: string, assetId: string): ItemDetail | null | undefined {
  const application = useApplication();
  return useQuery({
    queryKey: ['itemDetail', albumId, assetId],
    queryFn: () => application.getItemDetail(albumId, assetId),
  }).data;
}
