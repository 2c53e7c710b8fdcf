import {screen} from '@testing-library/react-native';

import type {CalendarDate} from '../../app/domain/userData';
import {renderApp, type RenderAppOptions, type RenderedApp} from './renderApp';

export interface TripsApp extends RenderedApp {
  pressButton(name: string | RegExp): Promise<void>;
  openTripsTab(): Promise<void>;
  /** Opens the detail of the trip `name` from the list. */
  openTrip(name: string): Promise<void>;
  openTripEditor(name: string): Promise<void>;
  /** Opens the editor of a new trip and enters `name`. */
  startNewTrip(name: string): Promise<void>;
  setDates(startDate: CalendarDate, endDate: CalendarDate): Promise<void>;
  /** Presses Save and waits for the trip's detail. */
  saveTrip(): Promise<void>;
}

/** Renders the app on its Trips tab. */
export async function renderTripsTab(
  options?: RenderAppOptions,
): Promise<TripsApp> {
  const renderedApp = await renderApp(options);
  const {user, pickDate} = renderedApp;
  const app: TripsApp = {
    ...renderedApp,
    async pressButton(name) {
      await user.press(await screen.findByRole('button', {name}));
    },
    async openTripsTab() {
      await user.press(await screen.findByRole('tab', {name: 'Trips'}));
    },
    async openTrip(name) {
      await app.pressButton(new RegExp(`^${name}, `));
      await screen.findByRole('heading', {name});
    },
    async openTripEditor(name) {
      await app.openTrip(name);
      await app.pressButton('Edit trip');
      await screen.findByLabelText('Name');
    },
    async startNewTrip(name) {
      await app.pressButton(/^(New trip|Add a trip)$/);
      await user.paste(screen.getByLabelText('Name'), name);
    },
    async setDates(startDate, endDate) {
      await app.pressButton(/^Start date/);
      await pickDate(startDate);
      await app.pressButton(/^End date/);
      await pickDate(endDate);
    },
    async saveTrip() {
      await app.pressButton('Save trip');
      await screen.findByRole('button', {name: 'Edit trip'});
    },
  };
  await app.openTripsTab();
  return app;
}
