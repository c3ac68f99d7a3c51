import { updateSettings } from '../../src/features/settings/settingsSlice';
import { layOutCanvas, loadMedians } from './drawing';
import { openCharacter, pressControl, renderApp } from './renderApp';

/** Starts the app with `settings`, and goes through Search to Practice for `code`. */
export async function openPractice(code, settings = {}, canvasSide = 360) {
  const services = await renderApp({ prepare: (dispatch) => dispatch(updateSettings(settings)) });
  await openCharacter(code);
  await pressControl('Practice');
  await layOutCanvas(canvasSide);
  return { services, medians: await loadMedians(code) };
}
