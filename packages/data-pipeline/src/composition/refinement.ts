import { getStrokesBox } from './boxes';
import type { ComponentIndex } from './componentIndex';
import { measureFitError } from './fitError';
import { fitGroups, type FitOptions, sampleGroups } from './fitting';
import type { Guide } from './guides';
import { matchSamples } from './matching';
import { type PlacedComponent, placeInstance } from './planning';
import type { Sample } from './samples';
import { selectLowest } from './selectLowest';

const COMPONENT_FIT: FitOptions = {
  iterationCount: 7,
  scaleStiffness: 150,
  translationStiffness: 0.5,
  maxScale: 1.6,
};
const INSTANCE_FIT: FitOptions = { ...COMPONENT_FIT, iterationCount: 3 };
const STROKE_FIT: FitOptions = {
  iterationCount: 5,
  scaleStiffness: 90,
  translationStiffness: 1,
  maxScale: 1.4,
};
const MAX_SAME_FORM_ERROR = { overall: 19.5, worstStroke: 42 };
const INSTANCE_TRIAL_COUNT = 5;
/** The fit error, in box units, that one unit of selection cost is worth. */
const SELECTION_COST_WEIGHT = 4;

export function fitComponents(
  components: readonly PlacedComponent[],
  guide: Guide,
  options = COMPONENT_FIT,
): PlacedComponent[] {
  const groups = fitGroups(
    components.map(({ strokes }) => strokes),
    guide.samples,
    options,
  );
  return components.map((component, index) => ({ ...component, strokes: groups[index] }));
}

/** Gives each guide sample to the component nearest to it. */
function divideGuide(components: readonly PlacedComponent[], guide: Guide): Sample[][] {
  const { samples, groupIndices } = sampleGroups(components.map(({ strokes }) => strokes));
  const { indices } = matchSamples(samples, guide.samples).toStrokes;
  return components.map((_, group) =>
    guide.samples.filter((_, index) => groupIndices[indices[index]] === group),
  );
}

function reselectInstance(
  index: ComponentIndex,
  component: PlacedComponent,
  guideSamples: Sample[],
): PlacedComponent {
  if (guideSamples.length === 0) return component;
  const slot = { ...component, box: getStrokesBox(component.strokes) };
  const candidates = index
    .selectInstances(slot.part, slot.box, slot.position, INSTANCE_TRIAL_COUNT)
    .map(({ item, cost }) => {
      const candidate = placeInstance(slot, item, cost);
      return { ...candidate, strokes: fitGroups([candidate.strokes], guideSamples, INSTANCE_FIT)[0] };
    });
  const getCost = ({ strokes, selectionCost }: PlacedComponent): number =>
    measureFitError(strokes, guideSamples).overall + SELECTION_COST_WEIGHT * selectionCost;
  return selectLowest(candidates, 1, getCost)[0].item;
}

/** A component whose strokes do not all reach the guide is written differently there, and keeps its own shape. */
function fitStrokes(components: readonly PlacedComponent[], guide: Guide): PlacedComponent[] {
  const groups = components.flatMap(({ strokes }) => strokes.map((stroke) => [stroke]));
  const fittedStrokes = fitGroups(groups, guide.samples, STROKE_FIT).flat();
  const fitted = components.map((component) => ({
    ...component,
    strokes: fittedStrokes.splice(0, component.strokes.length),
  }));
  return divideGuide(fitted, guide).map((guideSamples, index) => {
    if (guideSamples.length === 0) return components[index];
    const { overall, worstStroke } = measureFitError(fitted[index].strokes, guideSamples);
    const isSameForm =
      overall <= MAX_SAME_FORM_ERROR.overall && worstStroke <= MAX_SAME_FORM_ERROR.worstStroke;
    return isSameForm ? fitted[index] : components[index];
  });
}

/** Replaces each fitted component by the instance closest to the guide, then fits single strokes if it can. */
export function refineComponents(
  index: ComponentIndex,
  components: readonly PlacedComponent[],
  guide: Guide,
): PlacedComponent[] {
  const guideParts = divideGuide(components, guide);
  const reselected = components.map((component, group) =>
    reselectInstance(index, component, guideParts[group]),
  );
  const refitted = fitComponents(reselected, guide, INSTANCE_FIT);
  return guide.isSourceTypeface ? fitStrokes(refitted, guide) : refitted;
}
