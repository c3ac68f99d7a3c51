import { describe, expect, it } from 'vitest';
import { parseIds, parseIdsTable } from '.';

describe('parseIds', () => {
  it('keeps a nested IDS and a stroke list as single operands', () => {
    expect(parseIds('⿳一⿰𠂇#(丨-一)口')).toEqual({
      operator: '⿳',
      operands: ['一', '⿰𠂇#(丨-一)', '口'],
    });
  });

  it('returns null for a single character', () => {
    expect(parseIds('木')).toBeNull();
  });

  it('rejects an IDS with a missing operand', () => {
    expect(() => parseIds('⿰木')).toThrow('ids ⿰木 does not have 2 complete operands');
  });
});

describe('parseIdsTable', () => {
  it('keeps only the default variants, the primary one first', () => {
    const table = parseIdsTable('甲\t⿱日十(J);⿻日丨(.,T)\t⿱田丨\n');

    expect(table.get('甲')).toEqual(['⿻日丨', '⿱田丨']);
  });

  it('removes annotations and keeps stroke lists', () => {
    expect(parseIdsTable('乙\t{?2乙}⿻[1:]丨#(HZ)').get('乙')).toEqual(['⿻丨#(HZ)']);
  });
});
