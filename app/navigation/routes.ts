import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Continent} from '../domain/places';
import type {ThemeId} from '../styles/theme';

export type TabParamList = {
  Map: undefined;
  Cities: undefined;
  Trips: undefined;
  Stats: undefined;
  Wishlist: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  CitySearch: {countryIso2?: string} | undefined;
  CountryDetail: {iso2: string; cityId?: number};
  CountryChecklist: {continent?: Continent} | undefined;
  TripDetail: {tripId: string};
  TripEditor: {tripId?: string} | undefined;
  PhotoViewer: {tripId: string; initialIndex: number};
  WishEditor: {wishId?: string} | undefined;
  YearInReview: {year: number};
  ShareCard: {year: number};
  VisitedSites: undefined;
  Settings: undefined;
  About: undefined;
  Paywall: {themeId: ThemeId} | undefined;
  TravelBook: {tripId?: string} | undefined;
  BackupEmail: undefined;
  BackupCode: {email: string};
  Import: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
