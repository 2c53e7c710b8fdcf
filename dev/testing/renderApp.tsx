import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import App from '../../App';
import type {CalendarDate} from '../../app/domain/userData';
import type {SqlDatabase} from '../../app/services/storage/sqlDatabase';
import {
  createSeededServices,
  type SeededServicesOptions,
} from './createSeededServices';
import type {TestServices} from './createTestServices';
import {openTestUserDatabase} from './testDatabases';

export interface RenderAppOptions extends SeededServicesOptions {
  /** Runs after seeding and before the app mounts. */
  prepare?(services: TestServices, database: SqlDatabase): unknown;
}

export interface RenderedApp {
  services: TestServices;
  /** A second connection to the app's user database, for assertions. */
  database: SqlDatabase;
  user: ReturnType<typeof userEvent.setup>;
  /** Confirms `date` in the open date picker. */
  pickDate(date: CalendarDate): Promise<void>;
  /** Unmounts the app and mounts it again on the same files. */
  restart(): Promise<void>;
}

async function mountApp(services: TestServices): Promise<void> {
  services.device.isLaunchScreenVisible = true;
  render(<App services={services} />);
  await waitFor(
    () => expect(services.device.isLaunchScreenVisible).toBe(false),
    {interval: 5},
  );
}

/** Renders the real app on real SQLite, and resolves when it hides the launch screen. */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const services = await createSeededServices(options);
  const database = await openTestUserDatabase(services.userDatabasePath);
  await options.prepare?.(services, database);
  await mountApp(services);

  return {
    services,
    database,
    user: userEvent.setup(),
    async pickDate(date) {
      const {mountedProps} = services.DatePicker;
      if (mountedProps === null) {
        throw new Error(`Cannot pick ${date}: no date picker is open`);
      }
      await act(async () => mountedProps.onConfirm(date));
    },
    async restart() {
      screen.unmount();
      await mountApp(services);
    },
  };
}
