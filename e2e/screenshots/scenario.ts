import type {AppSession, OpenAppOptions} from '../harness/openApp';

/** Each `<feature>.scenarios.ts` exports an array of these as `scenarios`. */
export interface Scenario {
  /** The file name of the screenshot, without its extension. */
  name: string;
  options?: OpenAppOptions;
  /** Brings the app from its first screen to the state to capture. */
  prepare?(app: AppSession): Promise<unknown>;
}
