import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp, {type Sharp} from 'sharp';

const MARK_PATH = 'assets/branding/mark.svg';
const IOS_ASSET_DIRECTORY = 'ios/Farflung/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const CORAL = '#FF7F50';
const LAUNCH_MARK_SIZE = 160;

/** Centres the mark, `markSize` pixels wide, on a transparent square of `canvasSize` pixels. */
async function renderMark(
  canvasSize: number,
  markSize: number,
  backgroundShape = '',
): Promise<Sharp> {
  const canvas = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}" viewBox="0 0 100 100">${backgroundShape}</svg>`;
  const mark = await sharp(MARK_PATH).resize(Math.round(markSize)).toBuffer();
  return sharp(Buffer.from(canvas)).composite([{input: mark}]);
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function buildIosImages(): Promise<void> {
  const square = `<rect width="100" height="100" fill="${CORAL}"/>`;
  const icon = await (await renderMark(1024, 900, square)).toBuffer();
  // App Store Connect rejects an icon that has an alpha channel.
  await writePng(
    sharp(icon).removeAlpha(),
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of [2, 3]) {
    await writePng(
      await renderMark(LAUNCH_MARK_SIZE * scale, LAUNCH_MARK_SIZE * scale),
      `${IOS_ASSET_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`,
    );
  }
}

async function buildAndroidImages(): Promise<void> {
  const circle = `<circle cx="50" cy="50" r="46" fill="${CORAL}"/>`;
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      await renderMark(48 * scale, 36 * scale, circle),
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
    );
    // The safe zone of an adaptive icon is a 66 dp circle in a 108 dp layer.
    await writePng(
      await renderMark(108 * scale, 60 * scale),
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
    );
    // The safe zone of a splash screen icon is a 192 dp circle in a 288 dp layer.
    await writePng(
      await renderMark(288 * scale, LAUNCH_MARK_SIZE * scale),
      `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/bootsplash_logo.png`,
    );
  }
}

Promise.all([buildIosImages(), buildAndroidImages()]).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
