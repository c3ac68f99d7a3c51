import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../dev/testing/createTestServices';
import { pressControl, renderApp } from '../../dev/testing/renderApp';
import packageManifest from '../../package.json';

const ONLINE_DEFINITION_NOTE = 'An online definition sends only the character that you look up.';

async function openAbout(services) {
  await renderApp({ services });
  await pressControl('Settings');
  await pressControl(/^About Inkgrid/);
}

it('states the version, and that data stays on the device', async () => {
  await openAbout({ definitionSource: null });

  expect(screen.getByText(`Version ${packageManifest.version}`)).toBeVisible();
  expect(screen.getByText('All your data stays on this device')).toBeVisible();
  expect(screen.queryByText(ONLINE_DEFINITION_NOTE)).toBeNull();
});

it('says what is sent when a definition service is configured', async () => {
  await openAbout({ definitionSource: { fetch: jest.fn() } });

  expect(screen.getByText(ONLINE_DEFINITION_NOTE)).toBeVisible();
});

it('credits English meanings to CC-CEDICT, and Chinese meanings to a model', async () => {
  await openAbout();

  expect(screen.getByText('CC-CEDICT (MDBG)')).toBeVisible();
  expect(screen.getByText('English meanings and words · CC BY-SA 4.0')).toBeVisible();
  expect(screen.getByText(/Chinese meanings were written by an AI model/)).toBeVisible();
});

it('shows the Arphic Public License to its last clause, with the notice of changes', async () => {
  await openAbout();
  await pressControl(/^Make Me a Hanzi/);

  expect(screen.getByText('NOTICE OF CHANGES')).toBeOnTheScreen();
  expect(screen.getByText(/^8\. DAMAGES WAIVER.*POSSIBILITY OF SUCH DAMAGES\.$/)).toBeOnTheScreen();
});

it('shows a licence on a retry after a failed read', async () => {
  const { assetReader } = createTestServices();
  const readText = jest.fn(assetReader.readText);
  await openAbout({ assetReader: { ...assetReader, readText } });
  readText.mockRejectedValueOnce(new Error('Read failed'));

  await pressControl(/^Andika/);
  await pressControl('Retry');

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
