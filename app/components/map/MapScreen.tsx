import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TopBar} from '../../navigation/TopBar';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {useMarks} from '../marks/useMarks';
import {FilterChips} from './FilterChips';
import {FirstRunHint} from './FirstRunHint';
import {InteractiveMap} from './InteractiveMap';
import type {StatusFilter} from './mapStatuses';
import {ProgressHeader} from './ProgressHeader';
import {useLayoutSize} from './useLayoutSize';

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const isEmpty =
    useMarks('country').size +
      useMarks('region').size +
      useMarks('city').size ===
    0;

  return (
    <View testID="map-screen" onLayout={handleLayout} style={styles.screen}>
      {size && (
        <InteractiveMap
          size={size}
          filter={isEmpty ? 'all' : filter}
          footer={
            isEmpty ? (
              <FirstRunHint />
            ) : (
              <FilterChips filter={filter} onChange={setFilter} />
            )
          }
        />
      )}
      <View style={[styles.header, {paddingTop: top}]}>
        <TopBar variant="floating" />
        <ProgressHeader />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.ocean},
  header: {pointerEvents: 'box-none'},
}));
