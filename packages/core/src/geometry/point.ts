/** Side of the square box that holds every glyph, median and ink point. */
export const BOX_SIZE = 1024;

/** A position in the 1024 box, with y down. */
export type Point = readonly [x: number, y: number];

export type Polyline = readonly Point[];

/** An ink sample; `time` is in milliseconds since the first point of its stroke. */
export type TimedPoint = readonly [x: number, y: number, time: number];

export type Grid = 'mi' | 'tian';
