import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {CitiesScreen} from '../components/cities/CitiesScreen';
import {MapScreen} from '../components/map/MapScreen';
import {StatsScreen} from '../components/stats/StatsScreen';
import {TripsScreen} from '../components/trips/TripsScreen';
import {WishlistScreen} from '../components/wishlist/WishlistScreen';
import {DeferredPreferences} from '../providers/DeferredPreferences';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    // Settings covers the tabs while the theme or language changes.
    <DeferredPreferences>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Cities" component={CitiesScreen} />
        <Tab.Screen name="Trips" component={TripsScreen} />
        <Tab.Screen name="Stats" component={StatsScreen} />
        <Tab.Screen name="Wishlist" component={WishlistScreen} />
      </Tab.Navigator>
    </DeferredPreferences>
  );
}
