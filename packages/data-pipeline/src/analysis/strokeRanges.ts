/** Writes ascending indices as ranges: `[0, 1, 7]` is `0-1,7`. */
export function formatStrokeRanges(strokeIndices: readonly number[]): string {
  const starts = strokeIndices.filter((index) => !strokeIndices.includes(index - 1));
  const ends = strokeIndices.filter((index) => !strokeIndices.includes(index + 1));
  return starts.map((start, index) => (start === ends[index] ? start : `${start}-${ends[index]}`)).join(',');
}

export function parseStrokeRanges(text: string): number[] {
  return text.split(',').flatMap((range) => {
    const [start, end = start] = range.split('-').map(Number);
    return Array.from({ length: end - start + 1 }, (_, offset) => start + offset);
  });
}
