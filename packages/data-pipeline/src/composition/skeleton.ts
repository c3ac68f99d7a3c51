/** A square image with one byte a pixel: 1 for ink, 0 for background. Its border must be background. */
export interface Bitmap {
  size: number;
  pixels: Uint8Array;
}

const MIN_NEIGHBOR_COUNT = 3;
const MAX_NEIGHBOR_COUNT = 6;

/** `ring` holds the eight neighbours clockwise from the top. */
function isRemovable(ring: number[], isFirstPass: boolean): boolean {
  const neighborCount = ring.reduce((sum, value) => sum + value);
  const transitionCount = ring.filter((value, index) => value === 0 && ring[(index + 1) % 8] === 1).length;
  if (neighborCount < MIN_NEIGHBOR_COUNT || neighborCount > MAX_NEIGHBOR_COUNT || transitionCount !== 1)
    return false;
  const [top, , right, , bottom, , left] = ring;
  return isFirstPass ? !(right && bottom && (top || left)) : !(top && left && (right || bottom));
}

/** For each pass, whether a pixel is removable, indexed by the bits of its ring. */
const REMOVAL_TABLES = [true, false].map((isFirstPass) =>
  Array.from({ length: 256 }, (_, bits) =>
    isRemovable(
      Array.from({ length: 8 }, (_, index) => (bits >> index) & 1),
      isFirstPass,
    ),
  ),
);

/** Zhang–Suen thinning, with Lü and Wang's bound that keeps diagonals. Returns the remaining pixel indices. */
export function thinBitmap({ size, pixels: sourcePixels }: Bitmap): number[] {
  const pixels = sourcePixels.slice();
  const ringOffsets = [-size, 1 - size, 1, size + 1, size, size - 1, -1, -size - 1];
  const getRingBits = (index: number): number => {
    let bits = 0;
    for (let bit = 0; bit < 8; bit++) bits |= pixels[index + ringOffsets[bit]] << bit;
    return bits;
  };

  let inkIndices: number[] = [];
  for (let index = 0; index < pixels.length; index++) if (pixels[index] === 1) inkIndices.push(index);
  for (let previousCount = Infinity; inkIndices.length < previousCount;) {
    previousCount = inkIndices.length;
    for (const removalTable of REMOVAL_TABLES) {
      for (const index of inkIndices.filter((inkIndex) => removalTable[getRingBits(inkIndex)]))
        pixels[index] = 0;
      inkIndices = inkIndices.filter((index) => pixels[index] === 1);
    }
  }
  return inkIndices;
}
