import sharp, { type Sharp } from 'sharp';
import { SCREEN_SIZES, type ScreenSizeName } from '../preview/screenSizes';
import type { Theme } from './scenarioPage';

const GAP = 24;
const LABEL_HEIGHT = 28;
const CORNER_RADIUS = 44;

export interface Screenshot {
  scenarioName: string;
  sizeName: ScreenSizeName;
  theme: Theme;
  path: string;
}

function createSvg(width: number, height: number, content: string): Buffer {
  return Buffer.from(`<svg width="${width}" height="${height}">${content}</svg>`);
}

/** Places equally sized images in a row. */
function createRow(images: Buffer[], size: { width: number; height: number }, background: string): Sharp {
  const width = images.length * (size.width + GAP) + GAP;
  return sharp({ create: { width, height: size.height + 2 * GAP, channels: 3, background } }).composite(
    images.map((input, index) => ({ input, left: GAP + index * (size.width + GAP), top: GAP })),
  );
}

function addLabel({ scenarioName, sizeName, path }: Screenshot): Promise<Buffer> {
  const { width } = SCREEN_SIZES[sizeName];
  const text = `<text y="17" font-family="sans-serif" font-size="17" fill="#fff">${scenarioName}</text>`;
  return sharp(path)
    .resize(width)
    .extend({ top: LABEL_HEIGHT, background: 'transparent' })
    .composite([{ input: createSvg(width, LABEL_HEIGHT, text), left: 0, top: 0 }])
    .toBuffer();
}

function roundCorners({ sizeName, path }: Screenshot): Promise<Buffer> {
  const { width, height } = SCREEN_SIZES[sizeName];
  const mask = createSvg(width, height, `<rect width="${width}" height="${height}" rx="${CORNER_RADIUS}"/>`);
  return sharp(path)
    .resize(width)
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
}

function getLargestSize(screenshots: Screenshot[]): { width: number; height: number } {
  return {
    width: Math.max(...screenshots.map(({ sizeName }) => SCREEN_SIZES[sizeName].width)),
    height: Math.max(...screenshots.map(({ sizeName }) => SCREEN_SIZES[sizeName].height)),
  };
}

export async function writeContactSheet(screenshots: Screenshot[], outputPath: string): Promise<void> {
  const { width, height } = getLargestSize(screenshots);
  const images = await Promise.all(screenshots.map(addLabel));
  await createRow(images, { width, height: height + LABEL_HEIGHT }, '#5b6472').toFile(outputPath);
}

export async function writeReadmeStrip(screenshots: Screenshot[], outputPath: string): Promise<void> {
  const images = await Promise.all(screenshots.map(roundCorners));
  await createRow(images, getLargestSize(screenshots), '#dfe2ea').png({ palette: true }).toFile(outputPath);
}
