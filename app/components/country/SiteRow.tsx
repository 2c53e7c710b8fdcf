import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {UnescoSite} from '../../domain/places';
import type {UnescoVisit} from '../../domain/userData';
import {useFormatters} from '../../providers/LocaleProvider';
import {MIN_TOUCH_SIZE, SPACING} from '../../styles/tokens';
import {CheckboxMark} from '../../ui/CheckboxMark';
import {ListRow} from '../../ui/ListRow';
import {SiteDateButton} from './SiteDateButton';
import {useSiteVisitActions} from './useSiteVisitActions';

interface SiteRowProps {
  site: UnescoSite;
  /** Undefined for a site that is not visited. */
  visit: UnescoVisit | undefined;
}

/** A World Heritage site with its checkbox and visit date. It stores its own changes. */
export const SiteRow = memo(function SiteRowView({
  site,
  visit,
}: SiteRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {toggleVisit, setVisitDate} = useSiteVisitActions(site.id);
  const subtitle = [
    t(`country.site.categories.${site.category}`),
    visit?.visitedAt
      ? t('country.site.visitedOn', {date: formatDate(visit.visitedAt)})
      : site.inscriptionYear,
  ].join(' · ');

  return (
    <View style={styles.row}>
      <ListRow
        role="checkbox"
        aria-label={[site.name, subtitle].join(t('common.listSeparator'))}
        aria-checked={visit !== undefined}
        leading={<CheckboxMark isChecked={visit !== undefined} />}
        title={site.name}
        subtitle={subtitle}
        onPress={toggleVisit}
        style={styles.checkbox}
      />
      <View style={styles.dateButton}>
        {visit && (
          <SiteDateButton
            siteName={site.name}
            visitedAt={visit.visitedAt}
            onChange={setVisitDate}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs},
  checkbox: {flex: 1, paddingEnd: 0, paddingVertical: 10},
  // Reserved on every row, so checking a site does not rewrap its name.
  dateButton: {width: MIN_TOUCH_SIZE},
});
