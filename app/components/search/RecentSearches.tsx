import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {SectionHeader} from '../../ui/SectionHeader';
import {Touchable} from '../../ui/Touchable';
import {useRecentSearchActions, useRecentSearches} from './useRecentSearches';

interface RecentSearchesProps {
  onSelect: (query: string) => void;
}

export const RecentSearches = memo(function RecentSearchesView({
  onSelect,
}: RecentSearchesProps): ReactElement | null {
  const {t} = useTranslation();
  const {data: searches = []} = useRecentSearches();
  const {clearSearches} = useRecentSearchActions();

  if (searches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('search.recent')}
        trailing={
          <Touchable
            aria-label={t('search.clearRecent')}
            onPress={clearSearches}
            style={styles.clearButton}>
            <AppText variant="bodyStrong" color="accentText">
              {t('search.clear')}
            </AppText>
          </Touchable>
        }
      />
      <RowGroup>
        {searches.map(({query}) => (
          <ListRow
            key={query}
            testID="recent-search"
            aria-label={query}
            leading={<Icon name="history" color="textMuted" />}
            title={query}
            onPress={() => onSelect(query)}
            style={styles.row}
          />
        ))}
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({
  clearButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -10,
  },
  row: {minHeight: 50},
});
