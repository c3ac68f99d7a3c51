import type { Letter } from './typesetter';

/** Chinese punctuation that is common in lesson titles and that neither Andika nor the stroke data has. */
export const PUNCTUATION_LETTERS: Readonly<Record<string, Letter | undefined>> = {
  '《': {
    paths: [
      'M330 130L362 152L168 510L362 868L330 890L112 510ZM500 130L532 152L338 510L532 868L500 890L282 510Z',
    ],
    advance: 580,
  },
  '》': {
    paths: ['M80 130L298 510L80 890L48 868L242 510L48 152ZM250 130L468 510L250 890L218 868L412 510L218 152Z'],
    advance: 580,
  },
  '（': {
    paths: ['M400 90L428 116Q220 290 220 500Q220 710 428 884L400 910Q155 730 155 500Q155 270 400 90Z'],
    advance: 520,
  },
  '）': {
    paths: ['M120 90Q365 270 365 500Q365 730 120 910L92 884Q300 710 300 500Q300 290 92 116Z'],
    advance: 520,
  },
  '、': { paths: ['M90 660Q230 700 290 800Q310 860 265 875Q230 880 200 820Q160 740 80 680Z'], advance: 560 },
  '。': {
    paths: [
      'M200 660Q310 670 320 780Q310 890 200 900Q90 890 80 780Q90 670 200 660Z' +
        'M200 705Q131 711 125 780Q131 849 200 855Q269 849 275 780Q269 711 200 705Z',
    ],
    advance: 560,
  },
};

/** Rarer punctuation without a compatibility decomposition, and the nearest character that Andika has. */
export const PUNCTUATION_SUBSTITUTES: Readonly<Record<string, string | undefined>> = {
  '〈': '‹',
  '〉': '›',
  '「': '“',
  '」': '”',
  '『': '‘',
  '』': '’',
  '【': '[',
  '】': ']',
  '〔': '[',
  '〕': ']',
  '・': '·',
  '〜': '~',
  〇: 'O',
};
