export type Axis = 'horizontal' | 'vertical';

export const OVERLAY_OPERATOR = '⿻';
const AXES: Record<string, Axis> = {
  '⿰': 'horizontal',
  '⿲': 'horizontal',
  '⿱': 'vertical',
  '⿳': 'vertical',
};

/** The axis along which the operands follow one another. Undefined for an enclosure, an overlay and no operator. */
export function getAxis({ operator }: { operator: string | null }): Axis | undefined {
  return AXES[operator ?? ''];
}
