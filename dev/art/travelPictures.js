import { createDocument } from './svg.js';
import {
  drawBeach,
  drawBlossoms,
  drawMountains,
} from './travel/natureScenes.js';
import {
  drawCafeTable,
  drawNightMarket,
  drawOldStreet,
  drawRiver,
  drawRooftops,
} from './travel/townScenes.js';

const SCENE_RENDERERS = {
  rooftops: drawRooftops,
  cafeTable: drawCafeTable,
  beach: drawBeach,
  nightMarket: drawNightMarket,
  blossoms: drawBlossoms,
  mountains: drawMountains,
  oldStreet: drawOldStreet,
  river: drawRiver,
};

/** Each orientation is a centre crop of the 480 x 480 scene. */
const VIEWPORTS = {
  landscape: { width: 1280, height: 960, viewBox: '0 60 480 360' },
  portrait: { width: 960, height: 1280, viewBox: '60 0 360 480' },
};

export const TRAVEL_SCENES = Object.keys(SCENE_RENDERERS);

/**
 * Returns the SVG of `sceneName`, one of TRAVEL_SCENES. `orientation` is
 * 'landscape' (4:3) or 'portrait' (3:4).
 */
export const drawTravelPicture = (
  sceneName,
  { orientation = 'landscape' } = {},
) => {
  const drawScene = SCENE_RENDERERS[sceneName];
  if (!drawScene) {
    throw new RangeError(
      `sceneName must be one of ${TRAVEL_SCENES.join(', ')}, received ${sceneName}`,
    );
  }
  const viewport = VIEWPORTS[orientation];
  if (!viewport) {
    throw new RangeError(
      `orientation must be landscape or portrait, received ${orientation}`,
    );
  }
  return createDocument(viewport, drawScene());
};
