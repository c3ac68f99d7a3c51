/** Indices of entries, in the order in which results are listed. */
export type Postings = readonly number[];

/** The entries of all of `postingsList`, commonest first. */
export function mergePostings(postingsList: readonly Postings[]): Postings {
  // A typed array sorts numerically without calling a comparator, which is slow without a JIT.
  return Array.from(new Uint32Array(([] as number[]).concat(...postingsList)).sort());
}
