/** The album that holds every asset and is exported into year and month directories. */
export const ALL_PHOTOS_ID = 'ALL';
export const ALL_PHOTOS_TITLE = 'All Photos';
