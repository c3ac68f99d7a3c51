export interface Part {
  /** A character, or the IDS of a component that has no code point. */
  component: string;
  /** The stroke classes of the component as it is written here. */
  sequence: string;
  /** Ascending indices into the sequence that was split. */
  strokeIndices: number[];
}

export function createWholePart(component: string, sequence: string): Part {
  return { component, sequence, strokeIndices: Array.from(sequence, (_, index) => index) };
}

/** Identifies a component together with the standard's stroke classes for it. */
export function getComponentKey({ component, sequence }: Omit<Part, 'strokeIndices'>): string {
  return `${component} ${sequence}`;
}

export function selectDigits(sequence: string, indices: readonly number[]): string {
  return indices.map((index) => sequence[index]).join('');
}

/** Re-expresses the `strokeIndices` of `part` through the indices of the component that contains it. */
export function rebasePart(part: Part, parentIndices: readonly number[]): Part {
  return { ...part, strokeIndices: part.strokeIndices.map((index) => parentIndices[index]) };
}
