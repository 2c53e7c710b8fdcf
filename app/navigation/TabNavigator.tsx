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
import {DeferredMarks} from '../providers/DeferredMarks';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <DeferredMarks>{children}</DeferredMarks>;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Cities" component={CitiesScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Wishlist" component={WishlistScreen} />
    </Tab.Navigator>
  );
}
