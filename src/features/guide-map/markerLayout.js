import { projectPoint } from './geometry';

const overlaps = (first, second) =>
  Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
  Math.abs(first.y - second.y) < (first.height + second.height) / 2;

/**
 * Returns the `candidates` that are in the viewport and overlap no earlier one. A candidate has a
 * `point` as `[lon, lat]`, a `width` and a `height`. The result is bounded by the viewport's area.
 */
export const selectVisibleMarkers = (candidates, { camera, viewport }) => {
  const viewportBox = { x: 0, y: 0, ...viewport };
  const placedBoxes = [];
  return candidates.filter(({ point, width, height }) => {
    const box = { ...projectPoint(point, camera), width, height };
    const isVisible =
      overlaps(box, viewportBox) &&
      !placedBoxes.some(placedBox => overlaps(box, placedBox));
    if (isVisible) placedBoxes.push(box);
    return isVisible;
  });
};
