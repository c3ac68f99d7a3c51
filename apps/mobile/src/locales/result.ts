import type { Direction } from '@inkgrid/core';
import { defineStrings, formatCount } from './stringTable';

const ZH_SIDES: Record<Direction, string> = { up: '上', down: '下', left: '左', right: '右' };
const EN_SIDES: Record<Direction, string> = {
  up: 'high',
  down: 'low',
  left: 'to the left',
  right: 'to the right',
};

export const resultStrings = defineStrings({
  zh: {
    scoreUnit: '分',
    grades: { excellent: '写得真棒', good: '写得不错', passed: '过关了', failed: '再练一练' },
    firstTries: (count: number, total: number) => `一次写对 ${count}/${total}`,
    structureScore: (score: number) => `结构 ${score}`,
    myInk: '我写的',
    replay: '回放我写的',
    model: '范字',
    structure: '结构',
    strokes: '每一笔',
    strokeRight: (strokeNumber: number) => `第 ${strokeNumber} 笔，一次写对`,
    strokeMissed: (strokeNumber: number, reason: string, missCount: number) =>
      `第 ${strokeNumber} 笔，${reason}不对，错了 ${missCount} 次`,
    strokeUnwritten: (strokeNumber: number) => `第 ${strokeNumber} 笔，没有写`,
    soundStructure: '大小和位置都很合适。',
    remarkSeparator: '',
    componentName: (code: string | null, partNumber: number) =>
      code ? `“${code}”` : `第 ${partNumber} 部分`,
    tooSmall: '整个字小了一点，可以写大些。',
    tooLarge: '整个字大了一点，四周留些空。',
    tooWide: '整个字宽了一点。',
    tooNarrow: '整个字窄了一点。',
    tooTall: '整个字高了一点。',
    tooFlat: '整个字扁了一点。',
    offCenter: (direction: Direction) => `整个字稍稍偏${ZH_SIDES[direction]}。`,
    slanted: (direction: Direction) => `字有点往${ZH_SIDES[direction]}歪，要写正。`,
    componentTooWide: (name: string) => `${name}再写窄一点。`,
    componentTooTall: (name: string) => `${name}再写扁一点。`,
    componentsTooFar: (first: string, second: string) => `${first}和${second}再靠近一点。`,
    componentsTooClose: (first: string, second: string) => `${first}和${second}再分开一点。`,
  },
  en: {
    scoreUnit: '/ 100',
    grades: { excellent: 'Excellent', good: 'Well done', passed: 'Passed', failed: 'Keep practising' },
    firstTries: (count, total) => `First try ${count}/${total}`,
    structureScore: (score) => `Structure\u00a0${score}`,
    myInk: 'My writing',
    replay: 'Replay my writing',
    model: 'Model',
    structure: 'Structure',
    strokes: 'Each stroke',
    strokeRight: (strokeNumber) => `Stroke ${strokeNumber}, right first time`,
    strokeMissed: (strokeNumber, reason, missCount) =>
      `Stroke ${strokeNumber}, wrong ${reason.toLowerCase()}, missed ${formatCount(missCount, 'time')}`,
    strokeUnwritten: (strokeNumber) => `Stroke ${strokeNumber}, not written`,
    soundStructure: 'The size and position are just right.',
    remarkSeparator: ' ',
    componentName: (code, partNumber) => code ?? `part ${partNumber}`,
    tooSmall: 'The character is a little small.',
    tooLarge: 'The character is a little large. Leave a margin.',
    tooWide: 'The character is a little wide.',
    tooNarrow: 'The character is a little narrow.',
    tooTall: 'The character is a little tall.',
    tooFlat: 'The character is a little flat.',
    offCenter: (direction) => `The character sits a little ${EN_SIDES[direction]}.`,
    slanted: (direction) => `The character leans ${EN_SIDES[direction]}.`,
    componentTooWide: (name) => `Make ${name} narrower.`,
    componentTooTall: (name) => `Make ${name} flatter.`,
    componentsTooFar: (first, second) => `Bring ${first} and ${second} closer.`,
    componentsTooClose: (first, second) => `Leave more room between ${first} and ${second}.`,
  },
});
