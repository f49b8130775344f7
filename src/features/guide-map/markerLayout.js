import { projectPoint } from './geometry';

const isOverlapping = (first, second) =>
  Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
  Math.abs(first.y - second.y) < (first.height + second.height) / 2;

/**
 * Returns `reserveBox(point, { width, height })`, which reserves screen space around `[lon, lat]`. It
 * returns false if the box is outside the viewport or overlaps a reserved one.
 */
export const createMarkerLayout = ({ camera, viewport }) => {
  const viewportBox = { x: 0, y: 0, ...viewport };
  const reservedBoxes = [];
  return (point, size) => {
    const box = { ...projectPoint(point, camera), ...size };
    const isFree =
      isOverlapping(box, viewportBox) &&
      !reservedBoxes.some(reservedBox => isOverlapping(box, reservedBox));
    if (isFree) reservedBoxes.push(box);
    return isFree;
  };
};
