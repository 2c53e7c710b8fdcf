import type {SqlExecutor} from '../../app/services/storage/sqlDatabase';
import {createDemoProfile} from './demoProfile';
import {generateProfile, type ProfileSize} from './generatedProfile';
import type {SeedData} from './seedData';

const PROFILE_SIZES = {
  usual: {
    countryCount: 60,
    cityCount: 300,
    tripCount: 100,
    photosPerTrip: 0,
    wishItemCount: 30,
  },
  // Ten times 60 countries is more than exist.
  tenTimes: {
    countryCount: 195,
    cityCount: 3000,
    tripCount: 1000,
    photosPerTrip: 0,
    wishItemCount: 300,
  },
  heavy: {
    countryCount: 195,
    cityCount: 5000,
    tripCount: 2000,
    photosPerTrip: 10,
    wishItemCount: 1000,
  },
} satisfies Record<string, ProfileSize>;

export type ProfileName = 'empty' | 'demo' | keyof typeof PROFILE_SIZES;

/** The trips of every profile end in the previous calendar year, so none is in the future. */
export async function loadProfile(
  referenceDatabase: SqlExecutor,
  name: ProfileName,
): Promise<SeedData> {
  const lastYear = new Date().getFullYear() - 1;
  switch (name) {
    case 'empty':
      return {};
    case 'demo':
      return createDemoProfile(lastYear);
    default:
      return generateProfile(referenceDatabase, PROFILE_SIZES[name], lastYear);
  }
}
