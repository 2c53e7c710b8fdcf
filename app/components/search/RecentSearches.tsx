import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MIN_TOUCH_SIZE, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {EmptyState} from '../../ui/EmptyState';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {SectionHeader} from '../../ui/SectionHeader';
import {Touchable} from '../../ui/Touchable';
import {useRecentSearchActions, useRecentSearches} from './useRecentSearches';

interface RecentSearchesProps {
  onSelect: (query: string) => void;
}

/** The content under an empty search field: the recent searches, or how to start. */
export const RecentSearches = memo(function RecentSearchesView({
  onSelect,
}: RecentSearchesProps): ReactElement | null {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const {data: searches = [], isPending} = useRecentSearches();
  const {clearSearches} = useRecentSearchActions();

  if (isPending) {
    return null;
  }
  if (searches.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('search.introTitle')}
        message={t('search.introMessage')}
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottom + SPACING.xl},
      ]}>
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
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg},
  clearButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -10,
  },
  row: {minHeight: 50},
});
