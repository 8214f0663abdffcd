import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const IOS_DIRECTORY = 'ios/PhotoBackupUsb/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const SOURCE_SIZE = 1024;
const LAUNCH_ICON_POINTS = 120;
const ADAPTIVE_LAYER_DP = 108;
/** A launcher shows the central 72 dp of a layer. At this size the artwork fits its 66 dp safe circle. */
const ADAPTIVE_ARTWORK_DP = 76;
const LEGACY_LAUNCHER_DP = 48;
const NOTIFICATION_DP = 24;
const IOS_CORNER_RATIO = 0.225;

function loadLayer(name: 'background' | 'foreground' | 'monochrome'): Sharp {
  return sharp(path.join(__dirname, `${name}.svg`));
}

/** sharp resizes before it composites, so the composite is rendered first. */
async function addOverlay(image: Sharp, overlay: OverlayOptions): Promise<Sharp> {
  return sharp(await image.composite([overlay]).png().toBuffer());
}

async function renderIcon(): Promise<Sharp> {
  return addOverlay(loadLayer('background'), { input: await loadLayer('foreground').toBuffer() });
}

async function renderRoundedIcon(cornerRatio: number): Promise<Sharp> {
  const size = `width="${SOURCE_SIZE}" height="${SOURCE_SIZE}"`;
  const mask = `<svg ${size}><rect ${size} rx="${SOURCE_SIZE * cornerRatio}"/></svg>`;
  return addOverlay(await renderIcon(), { input: Buffer.from(mask), blend: 'dest-in' });
}

function renderAdaptiveLayer(name: 'foreground' | 'monochrome', density: number): Sharp {
  const margin = ((ADAPTIVE_LAYER_DP - ADAPTIVE_ARTWORK_DP) / 2) * density;
  return loadLayer(name)
    .resize(ADAPTIVE_ARTWORK_DP * density)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: 'transparent' });
}

async function writeImage(image: Sharp, relativePath: string): Promise<void> {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeIosIcons(): Promise<void> {
  const iconDirectory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
  // The App Store rejects a default icon with an alpha channel. iOS draws the dark icon's background.
  await writeImage((await renderIcon()).removeAlpha(), `${iconDirectory}/AppIcon.png`);
  await writeImage(loadLayer('foreground'), `${iconDirectory}/AppIcon-dark.png`);
  await writeImage(loadLayer('monochrome').flatten().grayscale(), `${iconDirectory}/AppIcon-tinted.png`);

  for (const scale of [2, 3]) {
    const icon = (await renderRoundedIcon(IOS_CORNER_RATIO)).resize(LAUNCH_ICON_POINTS * scale);
    await writeImage(icon, `${IOS_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`);
  }
}

async function writeAndroidIcons(densityName: string, density: number): Promise<void> {
  const drawableDirectory = `${ANDROID_DIRECTORY}/drawable-${densityName}`;
  for (const name of ['foreground', 'monochrome'] as const) {
    await writeImage(renderAdaptiveLayer(name, density), `${drawableDirectory}/ic_launcher_${name}.png`);
  }
  const notificationIcon = sharp(await loadLayer('monochrome').trim().toBuffer()).resize({
    width: NOTIFICATION_DP * density,
    height: NOTIFICATION_DP * density,
    fit: 'contain',
    background: 'transparent',
  });
  await writeImage(notificationIcon, `${drawableDirectory}/ic_notification.png`);

  // Android 7 has no adaptive icons.
  for (const [name, cornerRatio] of Object.entries({ ic_launcher: 0.18, ic_launcher_round: 0.5 })) {
    const icon = (await renderRoundedIcon(cornerRatio)).resize(LEGACY_LAUNCHER_DP * density);
    await writeImage(icon, `${ANDROID_DIRECTORY}/mipmap-${densityName}/${name}.png`);
  }
}

async function writeIcons(): Promise<void> {
  await writeImage((await renderIcon()).resize(LAUNCH_ICON_POINTS * 3), 'src/ui/images/app-icon.png');
  // Browsers accept PNG data under this name.
  await writeImage((await renderRoundedIcon(IOS_CORNER_RATIO)).resize(64), 'dev/preview/public/favicon.ico');
  await writeIosIcons();
  for (const [densityName, density] of Object.entries(ANDROID_DENSITIES)) {
    await writeAndroidIcons(densityName, density);
  }
}

void writeIcons();
