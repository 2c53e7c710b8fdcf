import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import type {TabParamList} from '../../navigation/routes';
import type {CityPoints} from './useCityPoints';

/** Mounts the Cities tab, the slowest to open, once the map has drawn its cities. */
export function usePreloadCitiesTab({visited, want}: CityPoints): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const hasCities = visited.length + want.length > 0;
  useEffect(() => {
    if (hasCities) {
      navigation.preload('Cities');
    }
  }, [hasCities, navigation]);
}
