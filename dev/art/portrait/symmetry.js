import { applyTransform } from '../svg.js';

/** Returns `children` and their reflection about the portrait's axis, x = 240. */
export const addReflection = children => [
  children,
  applyTransform('matrix(-1 0 0 1 480 0)', children),
];
