import { appendSource, createDraft, findTextFault, replaceReading, truncateDraft } from './sheetDraft';

const SETTINGS = { grid: 'tian', leftHanded: true };
const GROW_UP = { text: '长大', pinyin: ['zhǎng', 'dà'] };
const ITEMS = [{ code: '长', word: GROW_UP }, { code: '大', reading: 'dà', word: GROW_UP }, { code: '火' }];

describe('a sheet draft', () => {
  it('starts with the grid and the hand of the settings', () => {
    expect(createDraft('id', SETTINGS)).toMatchObject(SETTINGS);
  });

  it('is a tracing sheet with the readings of the list when it is filled with items', () => {
    expect(createDraft('id', SETTINGS, { title: '第一课', items: ITEMS })).toMatchObject({
      title: '第一课',
      kind: 'tracing',
      text: '长 大 火',
      readings: ['zhǎng', 'dà', null],
    });
  });

  it('adds the words that items are taught in to a words sheet, after its text and under its title', () => {
    const draft = createDraft('id', SETTINGS, {
      title: '听写',
      words: [{ text: '银行', pinyin: ['yín', 'háng'] }],
    });

    expect(appendSource(draft, { title: '收藏', items: ITEMS })).toMatchObject({
      title: '听写',
      kind: 'words',
      text: '银行 长大 火',
      readings: ['yín', 'háng', 'zhǎng', 'dà', null],
    });
  });

  it('keeps the added readings in step with a saved sheet that has no overrides', () => {
    const draft = { ...createDraft('id', SETTINGS), text: '山水' };

    expect(appendSource(draft, { title: '', words: [GROW_UP] }).readings).toEqual([
      null,
      null,
      'zhǎng',
      'dà',
    ]);
  });

  it('keeps every character of a list over the limit until it is truncated', () => {
    const draft = createDraft('id', SETTINGS, { title: '', words: new Array(31).fill(GROW_UP) });

    expect(findTextFault(draft)).toEqual({ type: 'tooManyCharacters', characterCount: 62 });
    expect(truncateDraft(draft).readings).toEqual(new Array(30).fill(GROW_UP.pinyin).flat());
  });

  it('changes the reading of one occurrence only', () => {
    const draft = { ...createDraft('id', SETTINGS), text: '长，长' };

    expect(replaceReading(draft, 1, 'zhǎng').readings).toEqual([null, 'zhǎng']);
  });

  it('refuses text that is too long to store', () => {
    const draft = { ...createDraft('id', SETTINGS), text: `火${'a'.repeat(10_000)}` };

    expect(findTextFault(draft)).toEqual({ type: 'textTooLong' });
  });
});
