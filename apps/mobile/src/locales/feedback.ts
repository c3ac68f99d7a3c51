import type { CompassDirection, Direction } from '@inkgrid/core';
import { defineStrings } from './stringTable';

const ZH_OFFSETS: Record<Direction, string> = { up: '太高', down: '太低', left: '太靠左', right: '太靠右' };
const ZH_CORRECTIONS: Record<Direction, string> = { up: '下', down: '上', left: '右', right: '左' };
const ZH_DIRECTIONS: Record<CompassDirection, string> = {
  up: '从下往上',
  down: '从上往下',
  left: '从右往左',
  right: '从左往右',
  upLeft: '往左上方',
  upRight: '往右上方',
  downLeft: '往左下方',
  downRight: '往右下方',
};

const EN_OFFSETS: Record<Direction, string> = {
  up: 'too high',
  down: 'too low',
  left: 'too far left',
  right: 'too far right',
};
const EN_DIRECTIONS: Record<CompassDirection, string> = {
  up: 'upwards',
  down: 'from top to bottom',
  left: 'from right to left',
  right: 'from left to right',
  upLeft: 'up and to the left',
  upRight: 'up and to the right',
  downLeft: 'down and to the left',
  downRight: 'down and to the right',
};

/** What a teacher would say about a stroke. Stroke numbers count from 1. */
export const feedbackStrings = defineStrings({
  zh: {
    titles: { start: '起笔不对', path: '行笔不对', end: '收笔不对', order: '笔顺不对' },
    reasons: { start: '起笔', path: '行笔', end: '收笔', order: '笔顺' },
    /** For dictation, where a sentence must give away no shape. */
    discreetMessages: {
      start: '想一想，这一笔从哪里开始？',
      path: '想一想，这一笔是什么样子的？',
      end: '想一想，这一笔到哪里结束？',
      order: '这一笔要晚一点写。先写哪一笔？',
    },
    wrongDirection: (direction: CompassDirection) => `方向不对，要${ZH_DIRECTIONS[direction]}写。`,
    startOffset: (direction: Direction) =>
      `起笔${ZH_OFFSETS[direction]}了，往${ZH_CORRECTIONS[direction]}一点。`,
    endOffset: (direction: Direction) =>
      `收笔${ZH_OFFSETS[direction]}了，往${ZH_CORRECTIONS[direction]}一点。`,
    misplaced: (direction: Direction) => `形状对了，只是位置${ZH_OFFSETS[direction]}了。`,
    tooShort: '写短了，再写长一点。',
    tooLong: '写长了，早一点收笔。',
    missingHook: '少了钩，最后别忘了出钩。',
    extraHook: '这一笔没有钩。',
    missingTurn: '这一笔要转弯，一笔写完。',
    extraTurn: '多转了一个弯。',
    offPath: '中间写偏了，再看看它的形状。',
    scribble: '慢一点，一次只写一笔。',
    laterStroke: (strokeNumber: number, expectedName: string) =>
      `这是第 ${strokeNumber} 笔。先写“${expectedName}”。`,
    mustCross: (strokeNumber: number) => `要穿过第 ${strokeNumber} 笔，写出头。`,
    mustNotCross: (strokeNumber: number) => `不能穿过第 ${strokeNumber} 笔，不要出头。`,
    mustTouch: (strokeNumber: number) => `要和第 ${strokeNumber} 笔连上。`,
    mustLeaveGap: (strokeNumber: number) => `不要碰到第 ${strokeNumber} 笔，留一点空。`,
    mustBeLonger: (strokeNumber: number) => `这一笔要比第 ${strokeNumber} 笔长。`,
    mustBeShorter: (strokeNumber: number) => `这一笔要比第 ${strokeNumber} 笔短。`,
    accepted: (strokeNumber: number) => `第 ${strokeNumber} 笔写对了`,
    hint: '跟着蓝色的提示写。',
    lenientOfferTitle: '位置可以宽松一些吗？',
    lenientOfferMessage:
      '你的笔画形状是对的，只是位置有点偏。打开“位置宽松”后，不看范字时偏一点也算对。以后可以在设置里改。',
    lenientAccept: '打开',
    lenientDecline: '不用了',
    canvasLabel: '书写格',
  },
  en: {
    titles: { start: 'Wrong start', path: 'Wrong path', end: 'Wrong end', order: 'Wrong order' },
    reasons: { start: 'Start', path: 'Path', end: 'End', order: 'Order' },
    discreetMessages: {
      start: 'Where does this stroke begin?',
      path: 'What does this stroke look like?',
      end: 'Where does this stroke finish?',
      order: 'That stroke comes later. Which is first?',
    },
    wrongDirection: (direction) => `Wrong direction. Write it ${EN_DIRECTIONS[direction]}.`,
    startOffset: (direction) => `It starts ${EN_OFFSETS[direction]}.`,
    endOffset: (direction) => `It ends ${EN_OFFSETS[direction]}.`,
    misplaced: (direction) => `The shape is right, but it sits ${EN_OFFSETS[direction]}.`,
    tooShort: 'Too short. Carry it further.',
    tooLong: 'Too long. Stop sooner.',
    missingHook: 'The hook is missing. Finish with a flick.',
    extraHook: 'This stroke has no hook.',
    missingTurn: 'This stroke turns. Write it without lifting.',
    extraTurn: 'That has one turn too many.',
    offPath: 'It strays in the middle. Check its shape.',
    scribble: 'Slow down, and write one stroke at a time.',
    laterStroke: (strokeNumber, expectedName) =>
      `That is stroke ${strokeNumber}. Write the ${expectedName} first.`,
    mustCross: (strokeNumber) => `It must cross stroke ${strokeNumber}.`,
    mustNotCross: (strokeNumber) => `It must not cross stroke ${strokeNumber}.`,
    mustTouch: (strokeNumber) => `It must touch stroke ${strokeNumber}.`,
    mustLeaveGap: (strokeNumber) => `It must not touch stroke ${strokeNumber}. Leave a gap.`,
    mustBeLonger: (strokeNumber) => `It must be longer than stroke ${strokeNumber}.`,
    mustBeShorter: (strokeNumber) => `It must be shorter than stroke ${strokeNumber}.`,
    accepted: (strokeNumber) => `Stroke ${strokeNumber} is right`,
    hint: 'Follow the blue hint.',
    lenientOfferTitle: 'Be lenient about position?',
    lenientOfferMessage:
      'Your strokes have the right shape but sit slightly off. Lenient placement accepts that while the model is hidden. You can change it in Settings.',
    lenientAccept: 'Turn on',
    lenientDecline: 'No, thanks',
    canvasLabel: 'Writing grid',
  },
});
