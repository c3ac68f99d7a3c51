import type { CheckInput } from '../checkInput';
import type { Comparison } from '../comparison';
import type { Rejection } from '../verdict';
import { findJunctionFault } from './junctionRule';
import { findLengthFault } from './lengthRule';
import { findOpeningFault } from './openingRule';

/**
 * The first broken relation to an earlier stroke. These relations tell look-alike characters apart.
 *
 * A writer may relate a stroke to their own earlier ink, or to the medians that it snapped to on screen.
 * So each rule measures the relation with both, and ink that matches its median always passes.
 */
export function findRelationFault(input: CheckInput, comparison: Comparison): Rejection | null {
  return (
    findOpeningFault(input, comparison) ??
    findJunctionFault(input, comparison) ??
    findLengthFault(input, comparison)
  );
}
