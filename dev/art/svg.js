/**
 * SVG string builders. A `children` argument is markup or a nested array of
 * markup, in paint order.
 */

const joinMarkup = children => [children].flat(Infinity).join('');

export const mapRange = (count, mapIndex) =>
  Array.from({ length: count }, (_, index) => mapIndex(index));

export const drawRect = (x, y, width, height, fill, cornerRadius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;

export const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const drawEllipse = (x, y, radiusX, radiusY, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const fillPath = (pathData, fill) =>
  `<path d="${pathData}" fill="${fill}"/>`;

export const strokePath = (pathData, stroke, strokeWidth) =>
  `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const applyOpacity = (opacity, children) =>
  `<g opacity="${opacity}">${joinMarkup(children)}</g>`;

export const applyTransform = (transform, children) =>
  `<g transform="${transform}">${joinMarkup(children)}</g>`;

/** Scales `children` about their origin and translates that origin to (x, y). */
export const positionGroup = (x, y, scale, children) =>
  applyTransform(`translate(${x} ${y}) scale(${scale})`, children);

export const createDocument = ({ width, height, viewBox }, children) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${joinMarkup(children)}</svg>`;
