export interface PhotoSeries {
  /** Null for photos that are in no album. */
  albumTitle: string | null;
  /** Files in `photos/`, without the extension. The first one is the newest. */
  photoNames: string[];
  assetCount: number;
  /** The capture date of the newest photo; null for undated photos. */
  endDate: string | null;
}

/** Newest first. */
export const PHOTO_SERIES: PhotoSeries[] = [
  {
    albumTitle: null,
    photoNames: ['lake-8', 'beach-4', 'dune-3', 'hill-4', 'sea-1', 'peak-3', 'autumn-4'],
    assetCount: 42,
    endDate: '2025-10-12T16:30:00Z',
  },
  {
    albumTitle: 'Dolomites',
    photoNames: ['lake-2', 'peak-6', 'lake-3', 'lake-1', 'peak-3', 'lake-4', 'lake-6', 'lake-8', 'peak-2'],
    assetCount: 84,
    endDate: '2025-09-21T18:40:00Z',
  },
  {
    albumTitle: 'Summer in Crete',
    photoNames: ['beach-1', 'beach-3', 'beach-4', 'beach-5', 'sea-2', 'beach-2'],
    assetCount: 62,
    endDate: '2025-07-19T17:15:00Z',
  },
  {
    albumTitle: 'Morocco',
    photoNames: ['dune-3', 'dune-1', 'dune-2', 'dune-4'],
    assetCount: 48,
    endDate: '2025-04-06T19:05:00Z',
  },
  {
    albumTitle: 'Northern lights',
    photoNames: ['lake-5', 'peak-4'],
    assetCount: 16,
    endDate: '2025-02-02T23:30:00Z',
  },
  {
    albumTitle: 'Autumn walks',
    photoNames: ['autumn-2', 'autumn-1', 'autumn-3', 'autumn-4'],
    assetCount: 37,
    endDate: '2024-11-03T15:20:00Z',
  },
  {
    albumTitle: 'Sunsets',
    photoNames: ['sea-1', 'sea-3', 'sea-4', 'peak-5'],
    assetCount: 23,
    endDate: '2024-08-24T20:45:00Z',
  },
  {
    albumTitle: 'Tuscany',
    photoNames: ['hill-4', 'hill-3', 'hill-1', 'hill-5', 'hill-2'],
    assetCount: 41,
    endDate: '2024-05-12T16:10:00Z',
  },
  {
    albumTitle: 'Alpine hikes',
    photoNames: ['peak-1', 'peak-2', 'peak-3', 'peak-6'],
    assetCount: 29,
    endDate: '2023-03-26T13:00:00Z',
  },
  { albumTitle: null, photoNames: ['hill-2', 'lake-7', 'autumn-3'], assetCount: 3, endDate: null },
];
