import { describe, expect, it } from 'vitest';
import { MAX_MESSAGE_LENGTH, parseWordList } from './parseWordList';

function findWords(message) {
  return parseWordList(message)
    .words.map((word) => word.text)
    .join(' ');
}

function createMessage(wordCount) {
  return Array.from({ length: wordCount }, (_, index) => `山${String.fromCodePoint(0x6c00 + index)}`).join(
    '、',
  );
}

describe('parseWordList', () => {
  it.each([
    ['mixed separators', '1.看见 2.哪里，那边、头顶；眼睛'],
    ['line breaks and full-width spaces', '看见\r\n哪里\u3000那边\n\n 头顶\t眼睛。'],
    ['circled numbers', '①看见②哪里⑶那边㈣头顶㊄眼睛'],
    ['digits alone', '1看见2哪里3那边4头顶5眼睛'],
    ['bracketed numerals', '（一）看见 哪里\n（二）那边 头顶\n(十一) 眼睛'],
    ['counting numerals', '一、看见 哪里\n二、那边 三、头顶、眼睛'],
    ['pinyin in brackets', '看见（kàn jiàn）哪里(nǎlǐ) 那边【na4 bian1】头(tóu)顶(dǐng) 眼睛 [yǎn jing]'],
    ['pinyin without brackets', '看见：kàn jiàn 哪里 nǎ lǐ\nnà biān 那边 头顶 眼睛'],
    ['emoji', '🌹看见👨‍👩‍👧哪里1️⃣那边㊗️头顶🈶眼睛[玫瑰][抱拳]'],
    ['invisible and compatibility characters', '\uFEFF看\u200B⻅ 哪⾥ 那边 头顶 眼睛'],
    [
      'a greeting and instructions',
      '@所有人 各位家长，晚上好！今晚听写第1课《小蝌蚪找妈妈》的词语：\n看见、哪里、那边、头顶、眼睛\n每个写2遍，请家长签字，谢谢',
    ],
    ['a class name and a signature', '二（3）班的家长们：\n看见 哪里 那边 头顶 眼睛\n预习第2课\n——王老师'],
    ['headings', '【语文作业】3月5日\n一、听写词语\n第一课 看见 哪里\n词语：那边 头顶 眼睛\n谢谢！'],
    [
      'other homework',
      '【语文】作业：\n1、听写：看见、哪里、那边、头顶、眼睛\n2、背诵《咏柳》\n3、口算20题\n4、朗读课文，读准字音',
    ],
    [
      'other homework on one line',
      '1、阅读30分钟 2、听写：看见、哪里、那边、头顶、眼睛 3、抄写2遍 4、计算10道 5、练习册P12',
    ],
    ['another subject', '数学：竖式、应用题\n语文：看见 哪里 那边 头顶 眼睛\n【英语】单词、句型'],
    ['a long lesson title', '第1课：小蝌蚪找妈妈 看见 哪里 那边 头顶 眼睛'],
    ['a short lesson title on its own line', '第三课 秋天\n看见 哪里 那边 头顶 眼睛'],
    ['lesson numbers', '听写第1课词语\n第1课：看见\n第2课：哪里、那边、头顶、眼睛'],
    ['pinyin before each word', '今晚听写 kàn jiàn 看见 nǎ lǐ 哪里 那边 头顶 眼睛'],
  ])('finds the words among %s', (_, message) => {
    expect(findWords(message)).toBe('看见 哪里 那边 头顶 眼睛');
  });

  it.each([
    '一、二、三、上',
    '十、木、禾',
    '一、天、人',
    '老师、家长、作业、谢谢、听写、请问、同学们',
    '中华人民共和国、欲穷千里目',
    '语文、数学、背诵、口算、题、练习',
  ])('keeps every word of %s', (message) => {
    expect(findWords(message)).toBe(message.replaceAll('、', ' '));
  });

  it('keeps the words after one that starts like a task', () => {
    expect(findWords('练习本，铅笔，橡皮')).toBe('练习本 铅笔 橡皮');
  });

  it('keeps numbered characters that are also units', () => {
    expect(findWords('9上10下11个12题')).toBe('上 下 个 题');
  });

  it.each([
    ['长zhǎng 行háng 大意dà yi', ['zhǎng', 'háng', 'dà yi']],
    ['长 zhǎng，大意：dàyi', ['zhǎng', 'dàyi']],
    ['1.长zhang3 2.行hang2 3.大意da4 yi', ['zhang3', 'hang2', 'da4 yi']],
    ['长long 行 row', []],
    ['cháng 长 zhǎng 长', []],
  ])('takes the unbracketed pinyin of %s as the notes %j', (message, expectedNotes) => {
    const notes = parseWordList(message).words.flatMap((word) => word.pinyinNotes);

    expect(notes.map((note) => note.pinyin)).toEqual(expectedNotes);
  });

  it('keeps duplicates in their order', () => {
    expect(findWords('看见 哪里 看见')).toBe('看见 哪里 看见');
  });

  it('returns the prose that it left out', () => {
    expect(parseWordList('大家好！看见[玫瑰]').otherPhrases).toMatchObject([
      { text: '大家好' },
      { text: '玫瑰' },
    ]);
  });

  it('keeps a word whole around a note on one character', () => {
    expect(parseWordList('音乐（yuè）家').words).toEqual([
      { text: '音乐家', pinyinNotes: [{ offset: 2, pinyin: 'yuè' }] },
    ]);
  });

  it('finds no words in a message without Han characters', () => {
    expect(parseWordList('hello 123 🙂')).toEqual({ status: 'ok', words: [], otherPhrases: [] });
  });

  it('accepts 200 distinct words, however often they repeat', () => {
    expect(parseWordList(`${createMessage(200)} ${createMessage(5)}`).status).toBe('ok');
  });

  it('refuses 201 distinct words', () => {
    expect(parseWordList(createMessage(201))).toEqual({ status: 'tooManyWords', wordCount: 201 });
  });

  it('refuses a message over the length limit', () => {
    expect(parseWordList('字'.repeat(MAX_MESSAGE_LENGTH + 1))).toEqual({ status: 'tooLong' });
  });
});
