import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp, type RenderAppOptions, type RenderedApp} from './renderApp';

export async function renderSearch(
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.user.press(
    screen.getByRole('button', {name: 'Search countries, cities, trips'}),
  );
  await screen.findByText('Popular cities');
  return app;
}

/** Replaces the text of the search field in one change, as a paste does. */
export function enterQuery(query: string): void {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

/** Enters `query`, and resolves when a result highlights a match in place of the suggested cities. */
export async function searchFor(query: string): Promise<void> {
  enterQuery(query);
  await screen.findAllByTestId('highlight');
}
