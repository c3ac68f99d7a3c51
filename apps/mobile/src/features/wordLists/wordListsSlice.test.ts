import { launchAppWithProfile, WORD_LIST_FIELDS } from '../../../dev/testing/headlessApp';
import { deleteWordList, saveWordList, selectWordLists } from './wordListsSlice';

describe('word lists', () => {
  it('replaces the list whose id is given', async () => {
    const app = await launchAppWithProfile();
    const id = app.dispatch(saveWordList(WORD_LIST_FIELDS));

    app.dispatch(saveWordList({ ...WORD_LIST_FIELDS, id, title: '周二听写' }));

    expect((await app.restart()).select(selectWordLists)).toMatchObject([{ id, title: '周二听写' }]);
  });

  it('deletes a list', async () => {
    const app = await launchAppWithProfile();

    app.dispatch(deleteWordList(app.dispatch(saveWordList(WORD_LIST_FIELDS))));

    expect(app.select(selectWordLists)).toEqual([]);
  });

  it('refuses more than 200 words', async () => {
    const app = await launchAppWithProfile();
    const words = Array(201).fill(WORD_LIST_FIELDS.words[0]);

    expect(() => app.dispatch(saveWordList({ title: '太多', words }))).toThrow('200');
  });
});
