import { describe, expect, it } from 'vitest';
import { openBuiltLibrary } from './builtAssets';

describe('annotateText', () => {
  const library = openBuiltLibrary();

  it.each([
    ['银行', 'yín háng'],
    ['行走', 'xíng zǒu'],
    ['长大', 'zhǎng dà'],
    ['银行行长长大了', 'yín háng háng zhǎng zhǎng dà le'],
    ['音乐使人快乐', 'yīn yuè shǐ rén kuài lè'],
    ['重庆很重要', 'chóng qìng hěn zhòng yào'],
  ])('takes each reading of %s from its word', async (text, expectedReadings) => {
    expect((await library.annotateText(text)).join(' ')).toBe(expectedReadings);
  });

  it.each([
    ['小树长高了', 'xiǎo shù zhǎng gāo le'],
    ['我会系鞋带', 'wǒ huì jì xié dài'],
    ['一行白鹭上青天', 'yī háng bái lù shàng qīng tiān'],
    ['轻舟已过万重山', 'qīng zhōu yǐ guò wàn chóng shān'],
    ['少小离家老大回', 'shào xiǎo lí jiā lǎo dà huí'],
    ['曲项向天歌', 'qū xiàng xiàng tiān gē'],
    ['风吹草低见牛羊', 'fēng chuī cǎo dī xiàn niú yáng'],
    ['他跑得很快', 'tā pǎo de hěn kuài'],
  ])('reads the phrase in %s', async (text, expectedReadings) => {
    expect((await library.annotateText(text)).join(' ')).toBe(expectedReadings);
  });

  it.each([
    ['校长高兴', 'xiào zhǎng gāo xìng'],
    ['一种花', 'yī zhǒng huā'],
    ['成为他', 'chéng wéi tā'],
  ])('finds no phrase across the words of %s', async (text, expectedReadings) => {
    expect((await library.annotateText(text)).join(' ')).toBe(expectedReadings);
  });

  it.each([
    ['慢慢地', 'de'],
    ['轻轻地上楼', 'de'],
    ['认真地写字', 'de'],
    ['农民在地里', 'dì'],
    ['保护地球', 'dì'],
    ['这块地很大', 'dì'],
  ])('reads the 地 of %s as %s', async (text, expectedReading) => {
    expect((await library.annotateText(text))[text.indexOf('地')]).toBe(expectedReading);
  });

  it('does not join characters into an unlikely word', async () => {
    expect(await library.annotateText('他的士兵')).toEqual(['tā', 'de', 'shì', 'bīng']);
  });

  it('does not join a word across punctuation, and gives nothing for other text', async () => {
    expect(await library.annotateText('银，行 ok')).toEqual(['yín', 'xíng']);
  });

  it('keeps its alignment over a character outside the set', async () => {
    expect(await library.annotateText('火\u{2A6D6}车')).toEqual(['huǒ', '', 'chē']);
  });
});
