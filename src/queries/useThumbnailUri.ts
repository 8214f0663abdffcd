import { useQuery } from '@tanstack/react-query';
import type { Application } from '../application/types';
import { useApplication } from './ApplicationProvider';

export interface ThumbnailSource {
  /** Null when the asset is no longer on the phone. */
  assetId: string | null;
  /** The file on the drive to use when the asset has no thumbnail. */
  relativePath?: string | null;
}

async function getThumbnailUri(
  application: Application,
  { assetId, relativePath }: ThumbnailSource,
  pixelSize: number,
): Promise<string | null> {
  const { photoLibrary } = application.services;
  const assetUri = assetId === null ? null : await photoLibrary.getThumbnailUri(assetId, pixelSize);
  if (assetUri !== null || !relativePath) return assetUri;
  return application.getDriveThumbnailUri(relativePath, pixelSize);
}

/** Undefined while loading; null when there is no thumbnail. */
export function useThumbnailUri(source: ThumbnailSource, pixelSize: number): string | null | undefined {
  const application = useApplication();
  const { data, isError } = useQuery({
    queryKey: ['thumbnail', source, pixelSize],
    queryFn: () => getThumbnailUri(application, source, pixelSize),
    // A missing thumbnail is requested again on the next change, such as the drive being plugged in.
    staleTime: (query) => (query.state.data === null || query.state.status === 'error' ? Infinity : 'static'),
    throwOnError: false,
  });
  return isError ? null : data;
}
