import type { Asset } from '../ports/photoLibrary';

// Typical of a phone camera: a 12 MP HEIC has 2.4 MB, and a minute of 1080p HEVC has 62 MB.
const PHOTO_BYTES_PER_PIXEL = 0.2;
const RAW_BYTES_PER_PIXEL = 2;
const VIDEO_BYTES_PER_PIXEL_SECOND = 0.5;
const PAIRED_VIDEO_BYTES = 3_000_000;

export function estimateByteSize(asset: Asset): number {
  const pixelCount = asset.pixelWidth * asset.pixelHeight;
  switch (asset.mediaType) {
    case 'photo':
      return Math.round(pixelCount * PHOTO_BYTES_PER_PIXEL);
    case 'livePhoto':
      return Math.round(pixelCount * PHOTO_BYTES_PER_PIXEL) + PAIRED_VIDEO_BYTES;
    case 'rawPhoto':
      return pixelCount * RAW_BYTES_PER_PIXEL;
    case 'video':
      return Math.round((pixelCount * VIDEO_BYTES_PER_PIXEL_SECOND * asset.durationMs) / 1000);
  }
}
