import type {BillingError} from '../../app/services/platform/Billing';

/** The fakes read these values on every call, so a change takes effect immediately. */
export interface Switches {
  /** The network status reports no connection, and billing answers `offline`. */
  isOffline: boolean;
  /** File writes throw `DiskFullError`, and no bytes are free. */
  isDiskFull: boolean;
  /** `write` fails INSERT, UPDATE and DELETE; `read` fails SELECT; `open` fails opening the user database. */
  databaseFailure: 'open' | 'read' | 'write' | null;
  /** Statements stay pending until this is false, which holds screens in their loading state. */
  isDatabasePaused: boolean;
  /** The answer of `buy()` and `restore()`. */
  billingError: BillingError | null;
  /** The answer of `getPrice()`. */
  priceError: BillingError | null;
  /** Billing calls stay pending until this is false. */
  isBillingPaused: boolean;
  /** Whether the store account owns Pro. A successful `buy()` sets it. */
  isProOwned: boolean;
  isPhotoPermissionDenied: boolean;
  isPdfGenerationFailing: boolean;
  hasWallpaperPalette: boolean;
  languageTags: string[];
  regionCode: string;
}

export function createSwitches(overrides: Partial<Switches> = {}): Switches {
  return {
    isOffline: false,
    isDiskFull: false,
    databaseFailure: null,
    isDatabasePaused: false,
    billingError: null,
    priceError: null,
    isBillingPaused: false,
    isProOwned: false,
    isPhotoPermissionDenied: false,
    isPdfGenerationFailing: false,
    hasWallpaperPalette: false,
    languageTags: ['en-US'],
    regionCode: 'US',
    ...overrides,
  };
}
