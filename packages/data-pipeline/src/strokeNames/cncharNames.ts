import { STROKE_KINDS, type StrokeKind } from '@inkgrid/core';
import cncharOrder from 'cnchar-order';
import cncharTrad from 'cnchar-trad';

/** cnchar writes one letter a stroke. Seven letters stand for two school names each. */
const KINDS_BY_LETTER: Record<string, readonly StrokeKind[]> = {
  a: ['横折折撇'],
  b: ['竖折', '竖弯'],
  c: ['横折'],
  d: ['点'],
  e: ['横撇', '横钩'],
  f: ['竖'],
  g: ['竖钩'],
  h: ['竖提'],
  i: ['提'],
  j: ['横'],
  k: ['点'],
  l: ['捺'],
  m: ['撇点'],
  n: ['撇折'],
  o: ['横折弯钩', '横斜钩'],
  p: ['横折提'],
  q: ['横折折折'],
  r: ['横折钩'],
  s: ['撇'],
  t: ['弯钩'],
  u: ['竖弯钩'],
  v: ['横折弯', '横折折'],
  w: ['横撇弯钩', '横折折折钩'],
  x: ['竖折撇', '竖折折'],
  y: ['斜钩', '卧钩'],
  z: ['竖折折钩'],
};

const lettersByCharacter: Record<string, string | undefined> = {
  ...cncharTrad.dict?.order,
  ...cncharOrder.dict?.orders,
};

/**
 * The names that cnchar allows for each stroke of `character`. A stroke has none where cnchar lacks
 * the character, counts its strokes differently or gives a class other than that of `standardSequence`.
 */
export function getCncharKinds(character: string, standardSequence: string): (readonly StrokeKind[])[] {
  const letters = lettersByCharacter[character];
  return [...standardSequence].map((digit, index) => {
    const kinds = letters?.length === standardSequence.length ? KINDS_BY_LETTER[letters[index]] : undefined;
    return kinds?.filter((kind) => STROKE_KINDS[kind].strokeClass === Number(digit)) ?? [];
  });
}
