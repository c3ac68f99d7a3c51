export type Direction = 'up' | 'down' | 'left' | 'right';

export type CompassDirection = Direction | 'upLeft' | 'upRight' | 'downLeft' | 'downRight';

/** In order of increasing angle, with y down. */
const COMPASS_DIRECTIONS: readonly CompassDirection[] = [
  'right',
  'downRight',
  'down',
  'downLeft',
  'left',
  'upLeft',
  'up',
  'upRight',
];

/** The nearest of the four directions to the vector (`x`, `y`), with y down. */
export function getDirection(x: number, y: number): Direction {
  if (Math.abs(x) >= Math.abs(y)) return x > 0 ? 'right' : 'left';
  return y > 0 ? 'down' : 'up';
}

/** The nearest of the eight directions to the vector (`x`, `y`), with y down. */
export function getCompassDirection(x: number, y: number): CompassDirection {
  const count = COMPASS_DIRECTIONS.length;
  const sector = Math.round((Math.atan2(y, x) / (2 * Math.PI)) * count);
  return COMPASS_DIRECTIONS[(sector + count) % count];
}
