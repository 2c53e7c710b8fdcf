import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {Flag} from '../../ui/Flag';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {Sheet} from '../../ui/Sheet';
import {FirstVisitRow} from './FirstVisitRow';
import type {MarkTarget} from './markTarget';
import {StatusButtons} from './StatusButtons';

interface StatusSheetProps {
  target: MarkTarget;
  subtitle: string;
  hasClearBackdrop?: boolean;
  onClose: () => void;
  /** Adds the "About" row, which closes the sheet and then calls this. */
  onOpenCountry?: (iso2: string) => void;
}

/** The status chooser for a country, a region or a city. */
export function StatusSheet({
  target,
  subtitle,
  hasClearBackdrop,
  onClose,
  onOpenCountry,
}: StatusSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const countryName = getCountryName(target.countryIso2, useLocale());

  function handleOpenCountry(): void {
    onClose();
    onOpenCountry?.(target.countryIso2);
  }

  return (
    <Sheet
      title={target.name}
      subtitle={subtitle}
      leading={<Flag iso2={target.countryIso2} width={44} />}
      hasClearBackdrop={hasClearBackdrop}
      onClose={onClose}>
      <StatusButtons target={target} />
      <RowGroup style={styles.rows}>
        <FirstVisitRow target={target} />
        {onOpenCountry && (
          <ListRow
            icon="information-outline"
            title={t('marks.aboutCountry', {country: countryName})}
            hasChevron
            onPress={handleOpenCountry}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  rows: {backgroundColor: colors.background},
}));
