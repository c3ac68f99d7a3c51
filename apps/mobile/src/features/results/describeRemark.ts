import type { Component, StructureRemark } from '@inkgrid/core';
import type { resultStrings } from '../../locales/result';

export function describeRemark(
  remark: StructureRemark,
  components: readonly Component[],
  strings: typeof resultStrings.zh,
): string {
  const getName = (index: number): string => strings.componentName(components[index].code, index + 1);
  if ('componentIndices' in remark) {
    const [first, second] = remark.componentIndices.map(getName);
    return strings[remark.type](first, second);
  }
  if ('componentIndex' in remark) return strings[remark.type](getName(remark.componentIndex));
  if ('direction' in remark) return strings[remark.type](remark.direction);
  return strings[remark.type];
}
