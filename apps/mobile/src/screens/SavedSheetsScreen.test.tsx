import { screen } from '@testing-library/react-native';
import { enterText, launchApp, loadStoredStore, pressControl, renderApp } from '../../dev/testing/renderApp';
import { selectSheets } from '../features/sheets/sheetsSlice';

/** Saves a sheet through the builder, relaunches and opens the list. */
async function openSavedSheets() {
  const services = await renderApp();
  await pressControl('Sheets');
  await enterText('Title', 'Week 1');
  await enterText('Characters', '长大');
  await pressControl('长 zhǎng');
  await pressControl('20 mm cells');
  await pressControl('Save sheet');
  await launchApp(services);
  await pressControl('Sheets');
  await pressControl('Saved sheets');
  return services;
}

describe('Saved sheets', () => {
  it('reopens a sheet with its text, readings and options', async () => {
    await openSavedSheets();

    await pressControl(/^Week 1, /);

    expect(screen.getByDisplayValue('长大')).toBeOnTheScreen();
    expect(screen.getByLabelText('长 cháng')).toBeOnTheScreen();
    expect(screen.getByLabelText('20 mm cells')).toBeChecked();
  });

  it('renames a sheet, and refuses a title that is too long', async () => {
    const services = await openSavedSheets();
    await pressControl('Rename: Week 1');

    await enterText('Title', 'a'.repeat(501));
    await pressControl('Save');
    expect(screen.getByText('This title is too long. Please shorten it.')).toBeOnTheScreen();
    await enterText('Title', 'Week 2');
    await pressControl('Save');

    expect(screen.getByText('Week 2')).toBeOnTheScreen();
    expect(selectSheets((await loadStoredStore(services)).getState())).toMatchObject([{ title: 'Week 2' }]);
  });

  it('deletes a sheet after confirmation', async () => {
    await openSavedSheets();

    await pressControl('Delete: Week 1');
    await pressControl('Delete');

    expect(screen.getByText('No saved sheets yet')).toBeOnTheScreen();
  });
});
