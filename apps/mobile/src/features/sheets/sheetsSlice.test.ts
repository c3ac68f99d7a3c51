import { launchAppWithProfile, SHEET_FIELDS } from '../../../dev/testing/headlessApp';
import { deleteSheet, renameSheet, saveSheet, selectSheets } from './sheetsSlice';

describe('saved sheets', () => {
  it('changes only the title on a rename', async () => {
    const app = await launchAppWithProfile();
    const sheetId = app.dispatch(saveSheet(SHEET_FIELDS));

    app.dispatch(renameSheet(sheetId, ' 复习 '));

    expect((await app.restart()).select(selectSheets)).toMatchObject([{ ...SHEET_FIELDS, title: '复习' }]);
  });

  it('deletes only the given sheet', async () => {
    const app = await launchAppWithProfile();
    const [deletedId, keptId] = [
      app.dispatch(saveSheet(SHEET_FIELDS)),
      app.dispatch(saveSheet(SHEET_FIELDS)),
    ];
    await app.flush();

    app.dispatch(deleteSheet(deletedId));

    expect((await app.restart()).select(selectSheets)).toMatchObject([{ id: keptId }]);
  });
});
