// Writes the app icons and launch images of both native projects.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { drawIcon, type IconLayout } from './drawIcon';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');
const IOS_ASSETS = 'ios/Foldline/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const LAYOUTS = {
  square: { markHeight: 0.62, cornerRadius: 0 },
  rounded: { markHeight: 0.62, cornerRadius: 0.225 },
  circle: { markHeight: 0.57, cornerRadius: 0.5 },
  // A launcher's mask may hide everything outside the central 66 of 108 dp.
  adaptiveForeground: { markHeight: 0.38, cornerRadius: null },
} satisfies Record<string, IconLayout>;

const LAUNCH_ICON_SIZE = 112;
const IOS_SCALES = [2, 3];
const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap(size =>
    IOS_SCALES.map(scale => ({ idiom: 'iphone', size, scale })),
  ),
  { idiom: 'ios-marketing', size: 1024, scale: 1 },
];

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', size: 48, layout: LAYOUTS.rounded },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    size: 48,
    layout: LAYOUTS.circle,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    size: 108,
    layout: LAYOUTS.adaptiveForeground,
  },
  {
    type: 'drawable',
    name: 'launch_icon',
    size: LAUNCH_ICON_SIZE,
    layout: LAYOUTS.rounded,
  },
];

function renderIcon(layout: IconLayout, size: number) {
  return sharp(Buffer.from(drawIcon(layout, size))).png();
}

async function writeAppFile(relativePath: string, content: Buffer | string) {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
}

async function writeAssetIndex(directory: string, images: object[]) {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeAppFile(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeIosIcons() {
  const directory = `${IOS_ASSETS}/AppIcon.appiconset`;
  const images = [];
  for (const { idiom, size, scale } of IOS_ICONS) {
    const filename = `icon-${size}@${scale}x.png`;
    // The App Store rejects an icon with an alpha channel.
    const icon = renderIcon(LAYOUTS.square, size * scale).removeAlpha();
    await writeAppFile(`${directory}/${filename}`, await icon.toBuffer());
    images.push({
      filename,
      idiom,
      scale: `${scale}x`,
      size: `${size}x${size}`,
    });
  }
  await writeAssetIndex(directory, images);
}

async function writeIosLaunchIcons() {
  const directory = `${IOS_ASSETS}/LaunchIcon.imageset`;
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `launch-icon@${scale}x.png`;
    const icon = renderIcon(LAYOUTS.rounded, LAUNCH_ICON_SIZE * scale);
    await writeAppFile(`${directory}/${filename}`, await icon.toBuffer());
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeAssetIndex(directory, images);
}

async function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const { type, name, size, layout } of ANDROID_IMAGES) {
      await writeAppFile(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        await renderIcon(layout, size * scale).toBuffer(),
      );
    }
  }
}

void Promise.all([
  writeIosIcons(),
  writeIosLaunchIcons(),
  writeAndroidImages(),
]);
