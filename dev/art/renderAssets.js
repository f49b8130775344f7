/**
 * Renders the SVG sources to the PNG files that the app bundles.
 * Run `node dev/art/renderAssets.js` after editing a source and commit the output.
 */
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/assets');
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'source');
const CITY_COVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/data/covers');

const defineAsset = (name, width) => ({
  name,
  width,
  sourcePath: path.join(SOURCE_DIRECTORY, `${name}.svg`),
});

const definePoster = (citySlug, width) => ({
  name: `poster-${citySlug}`,
  width,
  sourcePath: path.join(CITY_COVER_DIRECTORY, `${citySlug}.svg`),
});

const ASSETS = [
  defineAsset('mark', 288),
  definePoster('lisbon', 1200),
  definePoster('rome', 600),
  definePoster('seoul', 600),
  defineAsset('cover-coast', 800),
  defineAsset('cover-hills', 800),
  defineAsset('cover-old-town', 800),
  defineAsset('cover-skyline', 800),
  defineAsset('stays', 1000),
  defineAsset('personality-slow-wanderer', 720),
  defineAsset('personality-cafe-storyteller', 720),
  defineAsset('personality-quiet-curator', 720),
  defineAsset('personality-table-host', 720),
  defineAsset('personality-trail-seeker', 720),
  defineAsset('personality-night-spark', 720),
  defineAsset('personality-route-maker', 720),
  defineAsset('personality-crew-captain', 720),
];

for (const { name, width, sourcePath } of ASSETS) {
  const { size } = await sharp(sourcePath)
    .resize({ width })
    .png({ palette: true, effort: 10, compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  console.log(`${name}.png: ${width} px, ${Math.round(size / 1024)} KiB`);
}
