import type { Point } from '../../geometry';
import type { CheckInput } from '../checkInput';
import { removeNoise } from '../strokeShape';

/** Earlier stroke `index` as the writer wrote it, or its median where there is no ink. */
export function getOwnInk({ acceptedStrokes, medians }: CheckInput, index: number): readonly Point[] {
  const ink = acceptedStrokes[index];
  return ink && ink.length > 1 ? removeNoise(ink) : medians[index];
}
