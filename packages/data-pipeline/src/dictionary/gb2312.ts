import { computeOnce } from '../collections';

const FIRST_ROW = 0xb0;
const LAST_ROW = 0xf7;
const FIRST_CELL = 0xa1;
const LAST_CELL = 0xfe;

/** The 6,763 Han characters of GB 2312. */
export const getGb2312Characters = computeOnce(() => {
  const bytes: number[] = [];
  for (let row = FIRST_ROW; row <= LAST_ROW; row++) {
    for (let cell = FIRST_CELL; cell <= LAST_CELL; cell++) {
      bytes.push(row, cell);
    }
  }
  // The five unassigned cells of row 0xD7 decode to private-use characters.
  return new Set(new TextDecoder('gb2312').decode(Uint8Array.from(bytes)).match(/\p{Script=Han}/gu));
});
