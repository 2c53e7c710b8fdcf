import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {BackupCodeScreen} from '../components/backup/BackupCodeScreen';
import {BackupEmailScreen} from '../components/backup/BackupEmailScreen';
import {CountryDetailScreen} from '../components/country/CountryDetailScreen';
import {ImportScreen} from '../components/importExport/ImportScreen';
import {CountryChecklistScreen} from '../components/map/CountryChecklistScreen';
import {OnboardingScreen} from '../components/onboarding/OnboardingScreen';
import {PaywallScreen} from '../components/paywall/PaywallScreen';
import {CitySearchScreen} from '../components/search/CitySearchScreen';
import {SearchScreen} from '../components/search/SearchScreen';
import {AboutScreen} from '../components/settings/AboutScreen';
import {SettingsScreen} from '../components/settings/SettingsScreen';
import {ShareCardScreen} from '../components/stats/ShareCardScreen';
import {VisitedSitesScreen} from '../components/stats/VisitedSitesScreen';
import {YearInReviewScreen} from '../components/stats/YearInReviewScreen';
import {TravelBookScreen} from '../components/travelBook/TravelBookScreen';
import {PhotoViewerScreen} from '../components/trips/PhotoViewerScreen';
import {TripDetailScreen} from '../components/trips/TripDetailScreen';
import {TripEditorScreen} from '../components/trips/TripEditorScreen';
import {WishEditorScreen} from '../components/wishlist/WishEditorScreen';
import {useOnboarding} from '../hooks/useOnboarding';
import {ImmediatePreferences} from '../providers/ImmediatePreferences';
import type {StackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// No screen uses a modal `presentation`: on iOS it would cover the sheets and snackbars at the root.
const SLIDE_UP = {animation: 'slide_from_bottom'} as const;
const FADE = {animation: 'fade', animationDuration: 150} as const;

/** The layout of the screens that change the theme or language. */
function renderPreferencesLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ImmediatePreferences>{children}</ImmediatePreferences>;
}

export function StackNavigator(): ReactElement {
  const {isCompleted} = useOnboarding();
  const isMotionReduced = useReducedMotion();
  const slideUp = isMotionReduced ? FADE : SLIDE_UP;
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, ...(isMotionReduced && FADE)}}>
      {isCompleted ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={FADE} />
          <Stack.Screen name="Search" component={SearchScreen} options={FADE} />
          <Stack.Screen
            name="CitySearch"
            component={CitySearchScreen}
            options={FADE}
          />
          <Stack.Screen name="CountryDetail" component={CountryDetailScreen} />
          <Stack.Screen
            name="CountryChecklist"
            component={CountryChecklistScreen}
          />
          <Stack.Screen name="TripDetail" component={TripDetailScreen} />
          <Stack.Screen
            name="TripEditor"
            component={TripEditorScreen}
            options={slideUp}
          />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={FADE}
          />
          <Stack.Screen
            name="WishEditor"
            component={WishEditorScreen}
            options={slideUp}
          />
          <Stack.Screen name="YearInReview" component={YearInReviewScreen} />
          <Stack.Screen
            name="ShareCard"
            component={ShareCardScreen}
            options={slideUp}
          />
          <Stack.Screen name="VisitedSites" component={VisitedSitesScreen} />
          <Stack.Screen
            name="Settings"
            component={SettingsScreen}
            layout={renderPreferencesLayout}
          />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={slideUp}
          />
          <Stack.Screen name="TravelBook" component={TravelBookScreen} />
          <Stack.Screen name="BackupEmail" component={BackupEmailScreen} />
          <Stack.Screen name="BackupCode" component={BackupCodeScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
        </>
      ) : (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          layout={renderPreferencesLayout}
        />
      )}
    </Stack.Navigator>
  );
}
