import { getDirectionCosine } from './directionCosine';
import type { ModelStroke } from './modelStroke';
import { isTap, type StrokeShape } from './strokeShape';

/** Ink beside one model stroke. */
export interface Comparison {
  ink: StrokeShape;
  model: ModelStroke;
  directionCosine: number;
}

export function compareStroke(ink: StrokeShape, model: ModelStroke): Comparison {
  const hasDirection = !isTap(ink) && !isTap(model);
  return { ink, model, directionCosine: hasDirection ? getDirectionCosine(ink, model) : 1 };
}
