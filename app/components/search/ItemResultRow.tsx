import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {findMatchRange} from '../../domain/textSearch';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {HighlightedText} from '../../ui/HighlightedText';
import type {IconName} from '../../ui/Icon';
import {IconTile} from '../../ui/IconTile';
import {ListRow} from '../../ui/ListRow';

const MAX_COUNTRY_NAME_COUNT = 3;

interface ItemResultRowProps {
  icon: IconName;
  title: string;
  /** Shown before the country names. */
  detail?: string;
  countryIso2s: readonly string[];
  query: string;
  onPress: () => void;
}

/** A trip or a wishlist item. The countries that match `query` are named first. */
export function ItemResultRow({
  icon,
  title,
  detail,
  countryIso2s,
  query,
  onPress,
}: ItemResultRowProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const separator = t('common.listSeparator');
  const names = countryIso2s.map(iso2 => getCountryName(iso2, locale));
  const matchingNames = names.filter(name => findMatchRange(name, query));
  const countries =
    [...new Set([...matchingNames, ...names])]
      .slice(0, MAX_COUNTRY_NAME_COUNT)
      .join(separator) + (names.length > MAX_COUNTRY_NAME_COUNT ? '…' : '');

  return (
    <ListRow
      aria-label={[title, detail, countries].filter(Boolean).join(separator)}
      leading={<IconTile icon={icon} size={32} />}
      title={<HighlightedText text={title} query={query} />}
      subtitle={
        countries ? (
          <>
            {detail && `${detail} · `}
            <HighlightedText text={countries} query={query} />
          </>
        ) : (
          detail
        )
      }
      hasChevron
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, the text and the chevron with those of a `PlaceRow`.
  row: {gap: 10, paddingStart: 14, paddingEnd: 11},
});
