// Renders the app icons and launch images of both platforms from logo.svg.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { fixedColors } from '../../src/theme/palette';
import {
  ADAPTIVE_CANVAS_DP,
  adaptiveForegroundSvg,
  adaptiveMonochromeSvg,
  LAUNCH_CANVAS_DP,
  LAUNCH_LOGO_DP,
  logoSvg,
  paddedLaunchLogoSvg,
} from './iconVariants';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_LEGACY_ICON_DP = 48;

const IOS_ASSET_DIRECTORY = 'ios/Tagbeam/Images.xcassets';
const IOS_SCALES = [2, 3];
const IOS_ICON_PX = 1024;

async function main(): Promise<void> {
  await writeAndroidImages();
  await writeIosImages();
}

async function writeAndroidImages(): Promise<void> {
  const images = [
    ['mipmap', 'ic_launcher', logoSvg, ANDROID_LEGACY_ICON_DP],
    ['mipmap', 'ic_launcher_foreground', adaptiveForegroundSvg, ADAPTIVE_CANVAS_DP],
    ['mipmap', 'ic_launcher_monochrome', adaptiveMonochromeSvg, ADAPTIVE_CANVAS_DP],
    ['drawable', 'launch_logo', paddedLaunchLogoSvg, LAUNCH_CANVAS_DP],
  ] as const;

  for (const [resourceType, name, svg, sizeDp] of images) {
    for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
      const outputPath = `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${name}.png`;
      await writePng(renderSvg(svg, sizeDp * scale), outputPath);
    }
  }
}

async function writeIosImages(): Promise<void> {
  // iOS rounds the corners itself, and the App Store rejects an icon with an alpha channel.
  const icon = renderSvg(logoSvg, IOS_ICON_PX).flatten({ background: fixedColors.brand });
  await writePng(icon, `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);

  for (const scale of IOS_SCALES) {
    const outputPath = `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
    await writePng(renderSvg(logoSvg, LAUNCH_LOGO_DP * scale), outputPath);
  }
}

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

void main();
