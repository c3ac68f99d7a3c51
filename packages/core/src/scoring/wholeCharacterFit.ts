import { BOX_SIZE, getCentroid, getPolylineLength, resamplePolyline, type Point } from '../geometry';
import type { WrittenCharacter } from './writtenCharacter';

const POINTS_PER_STROKE = 8;
/**
 * Pulls the fit towards no change as if the character also spread this far in every direction,
 * so that the height of 一 or the width of 丨 says nothing.
 */
const PRIOR_SPREAD = 0.05 * BOX_SIZE;

/** The affine map from the model to the ink, about their centroids. */
export interface WholeCharacterFit {
  offset: Point;
  scaleX: number;
  scaleY: number;
  /** The ink's extra x for each unit of y: negative when its top leans right. */
  shearX: number;
  /** The ink's extra y for each unit of x: positive when its right side drops. */
  shearY: number;
}

/** A model point relative to the model's centroid, and the ink's error there. */
interface Correspondence {
  position: Point;
  error: Point;
  weight: number;
}

function getCorrespondences({ medians, inks }: WrittenCharacter, offset: Point): Correspondence[] {
  const [centerX, centerY] = getCentroid(medians);
  const lengths = medians.map(getPolylineLength);
  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  return medians.flatMap((median, strokeIndex) => {
    const inkPoints = resamplePolyline(inks[strokeIndex], POINTS_PER_STROKE);
    return resamplePolyline(median, POINTS_PER_STROKE).map(([x, y], index) => ({
      position: [x - centerX, y - centerY] as const,
      error: [inkPoints[index][0] - x - offset[0], inkPoints[index][1] - y - offset[1]] as const,
      weight: lengths[strokeIndex] / totalLength / POINTS_PER_STROKE,
    }));
  });
}

/** A weighted least-squares fit, in which each stroke counts by its length. */
export function fitWholeCharacter(character: WrittenCharacter): WholeCharacterFit {
  const [modelX, modelY] = getCentroid(character.medians);
  const [inkX, inkY] = getCentroid(character.inks);
  const offset: Point = [inkX - modelX, inkY - modelY];
  const correspondences = getCorrespondences(character, offset);
  const getMoment = (field: 'position' | 'error', fieldAxis: 0 | 1, positionAxis: 0 | 1): number =>
    correspondences.reduce(
      (sum, item) => sum + item.weight * item[field][fieldAxis] * item.position[positionAxis],
      0,
    );

  const varianceX = getMoment('position', 0, 0) + PRIOR_SPREAD ** 2;
  const varianceY = getMoment('position', 1, 1) + PRIOR_SPREAD ** 2;
  const covariance = getMoment('position', 0, 1);
  const determinant = varianceX * varianceY - covariance ** 2;
  const getGradient = (axis: 0 | 1): Point => {
    const [alongX, alongY] = [getMoment('error', axis, 0), getMoment('error', axis, 1)];
    return [
      (varianceY * alongX - covariance * alongY) / determinant,
      (varianceX * alongY - covariance * alongX) / determinant,
    ];
  };
  const [growthX, shearX] = getGradient(0);
  const [shearY, growthY] = getGradient(1);
  return { offset, scaleX: 1 + growthX, scaleY: 1 + growthY, shearX, shearY };
}
