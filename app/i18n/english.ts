import map from './english/map.json';
import country from './english/country.json';
import cities from './english/cities.json';
import search from './english/search.json';
import trips from './english/trips.json';
import stats from './english/stats.json';
import wishlist from './english/wishlist.json';
import settings from './english/settings.json';
import onboarding from './english/onboarding.json';
import paywall from './english/paywall.json';
import backup from './english/backup.json';
import travelBook from './english/travelBook.json';
import importExport from './english/importExport.json';
import shared from './english/shared.json';

export const ENGLISH = {
  ...shared,
  map,
  country,
  cities,
  search,
  trips,
  stats,
  wishlist,
  settings,
  onboarding,
  paywall,
  backup,
  travelBook,
  importExport,
};
