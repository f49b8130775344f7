/**
 * Renders the app icons and launch images of both host projects from the mark.
 * Run `node dev/phone/renderIcons.js` after editing the mark and commit the output.
 */
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Wrenway/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const resolvePath = projectPath =>
  fileURLToPath(new URL(`../../${projectPath}`, import.meta.url));

const mark = await fs.readFile(
  resolvePath('src/assets/source/mark.svg'),
  'utf8',
);
// Both systems apply their own mask, so their icons have square corners.
const squareMark = mark.replace(/ rx="\d+"/, '');
const tile = squareMark.replace(/<(path|circle) [^>]*\/>/g, '');
const bird = mark.replace(/<rect [^>]*\/>/, '');

/** `size` and `padding` are in points. */
const renderImage = async (
  projectPath,
  { svg, size, padding = 0, scale = DENSITIES.xxxhdpi, isOpaque },
) => {
  const outputPath = resolvePath(projectPath);
  const image = sharp(Buffer.from(svg))
    .resize(size * scale)
    .extend({
      top: padding * scale,
      right: padding * scale,
      bottom: padding * scale,
      left: padding * scale,
      background: 'transparent',
    });
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(outputPath);
};

for (const [density, scale] of Object.entries(DENSITIES))
  await renderImage(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, {
    svg: mark,
    size: 48,
    scale,
  });

// A launcher shows the central 72 points of an adaptive icon's 108.
const layerPrefix = `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher`;
await renderImage(`${layerPrefix}_background.png`, { svg: tile, size: 108 });
await renderImage(`${layerPrefix}_foreground.png`, {
  svg: bird,
  size: 72,
  padding: 18,
});

await renderImage(`${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_mark.png`, {
  svg: mark,
  size: 120,
  padding: 84,
});

// The App Store refuses an icon with an alpha channel.
await renderImage(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, {
  svg: squareMark,
  size: 1024,
  scale: 1,
  isOpaque: true,
});

for (const scale of [2, 3])
  await renderImage(
    `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    { svg: mark, size: 120, scale },
  );
