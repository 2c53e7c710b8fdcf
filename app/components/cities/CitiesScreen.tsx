import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {TopBar} from '../../navigation/TopBar';
import {SPACING} from '../../styles/tokens';
import {ErrorState} from '../../ui/ErrorState';
import {FloatingAddButton} from '../../ui/FloatingAddButton';
import {LoadingState} from '../../ui/LoadingState';
import {Screen} from '../../ui/Screen';
import {TabTitle} from '../../ui/TabTitle';
import {useListedCities} from '../places/useListedCities';
import {CitiesEmptyState} from './CitiesEmptyState';
import {CityGroupList} from './CityGroupList';

export function CitiesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: cities, isError, isFetching, refetch} = useListedCities();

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
      {isFetching ? (
        <LoadingState />
      ) : isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <CitiesEmptyState onSearch={openCitySearch} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: SPACING.lg},
});
