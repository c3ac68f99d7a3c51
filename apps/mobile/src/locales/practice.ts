import { defineStrings } from './stringTable';

export const practiceStrings = defineStrings({
  zh: {
    modeLabel: '练习方式',
    strokePosition: (strokeNumber: number, total: number) => `第 ${strokeNumber} 笔，共 ${total} 笔`,
    instructions: {
      follow: '照着灰色的笔画，一笔一笔写。',
      stroke: '从有数字的圆点开始写。',
      trace: '按笔顺，把灰色的范字描一遍。',
      hidden: '范字藏起来了，凭记忆写一写。',
      demonstration: '仔细看，落笔就可以接着写。',
    },
    model: '范字',
    demonstrate: '演示',
    restart: '重写',
    retry: '再写一次',
    next: '下一个',
  },
  en: {
    modeLabel: 'Practice mode',
    strokePosition: (strokeNumber, total) => `Stroke ${strokeNumber} of ${total}`,
    instructions: {
      follow: 'Write over the grey stroke, one at a time.',
      stroke: 'Start each stroke at the numbered dot.',
      trace: 'Trace the grey model in stroke order.',
      hidden: 'The model is hidden. Write from memory.',
      demonstration: 'Watch closely, then carry on writing.',
    },
    model: 'Model',
    demonstrate: 'Show me',
    restart: 'Restart',
    retry: 'Retry',
    next: 'Next',
  },
});
