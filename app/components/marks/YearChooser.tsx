import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FlatList} from 'react-native-gesture-handler';

import {getToday, getYear} from '../../domain/dates';
import {MIN_VISIT_YEAR} from '../../domain/marks';
import {SPACING} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';

interface YearChooserProps {
  year: number | null;
  onSelect: (year: number | null) => void;
}

/** The years from the current one back. The gesture-handler list scrolls inside a sheet on Android. */
export function YearChooser({year, onSelect}: YearChooserProps): ReactElement {
  const {t} = useTranslation();
  const currentYear = getYear(getToday());
  const years = Array.from(
    {length: currentYear - MIN_VISIT_YEAR + 1},
    (_, index) => currentYear - index,
  );

  return (
    <FlatList<number | null>
      horizontal
      data={year === null ? years : [null, ...years]}
      keyExtractor={String}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({item}) => (
        <Chip
          label={item === null ? t('marks.noYear') : String(item)}
          isSelected={item === year}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
