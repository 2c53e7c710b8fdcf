import {screen} from '@testing-library/react-native';

import {renderApp, type RenderAppOptions, type RenderedApp} from './renderApp';

/** Renders the app and opens Settings. */
export async function renderSettings(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('button', {name: 'Settings'}));
  await screen.findByRole('radio', {name: 'Coral'});
  return app;
}
