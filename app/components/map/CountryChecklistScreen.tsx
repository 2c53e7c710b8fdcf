import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MARK_STATUSES, type MarkStatus} from '../../domain/userData';
import {useSetting} from '../../hooks/useSettings';
import type {ScreenProps} from '../../navigation/routes';
import {useLocale} from '../../providers/LocaleProvider';
import {useServices} from '../../providers/ServicesContext';
import {getCountry} from '../../services/reference/countries';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {SNACKBAR_CLEARANCE} from '../../ui/CardList';
import {CardSegment} from '../../ui/CardSegment';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {useMarkActions} from '../marks/useMarkActions';
import {ChecklistHeading} from './ChecklistHeading';
import {
  buildChecklistItems,
  type ChecklistGroup,
  type ChecklistItem,
} from './checklistItems';
import {ChecklistRow} from './ChecklistRow';
import {ContinentChooser} from './ContinentChooser';
import {getHiddenIso2s} from './hiddenCountries';

export function CountryChecklistScreen({
  navigation,
  route,
}: ScreenProps<'CountryChecklist'>): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const {device} = useServices();
  const {bottom} = useSafeAreaInsets();
  const {toggleStatus} = useMarkActions();
  const hiddenIso2s = getHiddenIso2s(useSetting('showDisputed'));
  const [activeStatus, setActiveStatus] = useState<MarkStatus>('been');
  const [group, setGroup] = useState<ChecklistGroup>(
    () =>
      route.params?.continent ??
      getCountry(device.getRegionCode())?.continent ??
      'EU',
  );
  const items = useMemo(
    () => buildChecklistItems(group, hiddenIso2s, locale),
    [group, hiddenIso2s, locale],
  );
  const openCountry = useCallback(
    (iso2: string) => navigation.navigate('CountryDetail', {iso2}),
    [navigation],
  );

  function renderItem({item}: {item: ChecklistItem}): ReactElement {
    if (item.type === 'heading') {
      return <ChecklistHeading section={item.key} iso2s={item.iso2s} />;
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <ChecklistRow
          target={item.target}
          activeStatus={activeStatus}
          onToggle={toggleStatus}
          onOpen={openCountry}
        />
      </CardSegment>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('map.checklist.title')} />
      <View style={styles.statusBar}>
        <AppText variant="captionStrong" color="textMuted">
          {t('map.checklist.markAs')}
        </AppText>
        <SegmentedControl
          options={MARK_STATUSES.map(value => ({
            value,
            label: t(`status.${value}`),
          }))}
          value={activeStatus}
          onChange={setActiveStatus}
          style={styles.statusControl}
        />
      </View>
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <ContinentChooser group={group} onChange={setGroup} />
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottom + SNACKBAR_CLEARANCE,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.xs,
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  statusControl: {flexGrow: 1, maxWidth: '100%'},
});
