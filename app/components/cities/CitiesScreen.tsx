import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {TopBar} from '../../navigation/TopBar';
import {SPACING} from '../../styles/tokens';
import {FloatingAddButton} from '../../ui/FloatingAddButton';
import {PendingQueries} from '../../ui/PendingQueries';
import {Screen} from '../../ui/Screen';
import {TabTitle} from '../../ui/TabTitle';
import {useListedCities} from '../places/useListedCities';
import {CitiesEmptyState} from './CitiesEmptyState';
import {CityGroupList} from './CityGroupList';

export function CitiesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const citiesQuery = useListedCities();
  const cities = citiesQuery.data;

  function openCitySearch(): void {
    navigation.navigate('CitySearch');
  }

  if (cities?.length) {
    return (
      <Screen>
        <TopBar />
        <CityGroupList cities={cities} />
        <FloatingAddButton label={t('cities.add')} onPress={openCitySearch} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar />
      <View style={styles.title}>
        <TabTitle title={t('tabs.cities')} />
      </View>
      {!cities || citiesQuery.isPlaceholderData ? (
        <PendingQueries queries={[citiesQuery]} />
      ) : (
        <CitiesEmptyState onSearch={openCitySearch} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: SPACING.lg},
});
