import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getToday} from '../../domain/dates';
import type {CalendarDate} from '../../domain/userData';
import {useFormatters} from '../../providers/LocaleProvider';
import {useServices} from '../../providers/ServicesContext';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {IconButton} from '../../ui/IconButton';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {Sheet} from '../../ui/Sheet';

interface SiteDateButtonProps {
  siteName: string;
  visitedAt: CalendarDate | null;
  onChange: (visitedAt: CalendarDate | null) => void;
}

/** Opens the date picker, or for a dated visit a sheet that can also remove the date. */
export function SiteDateButton({
  siteName,
  visitedAt,
  onChange,
}: SiteDateButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useFormatters();
  const {DatePicker} = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    setIsSheetOpen(false);
    setIsPickerOpen(true);
  }

  function handleChange(date: CalendarDate | null): void {
    setIsSheetOpen(false);
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <IconButton
        icon={visitedAt ? 'calendar-edit' : 'calendar-plus'}
        color={visitedAt ? 'textMuted' : 'accentText'}
        label={t('country.site.visitDateOf', {name: siteName})}
        onPress={visitedAt ? () => setIsSheetOpen(true) : openPicker}
      />
      {isSheetOpen && visitedAt && (
        <Sheet
          title={t('country.site.visitDate')}
          subtitle={siteName}
          onClose={() => setIsSheetOpen(false)}>
          <RowGroup style={styles.rows}>
            <ListRow
              icon="calendar-edit"
              title={t('country.site.changeDate')}
              value={formatDate(visitedAt)}
              onPress={openPicker}
            />
            <ListRow
              icon="calendar-remove"
              title={t('country.site.removeDate')}
              isDestructive
              onPress={() => handleChange(null)}
            />
          </RowGroup>
        </Sheet>
      )}
      {isPickerOpen && (
        <DatePicker
          label={t('country.site.visitDate')}
          value={visitedAt ?? getToday()}
          maximumDate={getToday()}
          onConfirm={handleChange}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  rows: {backgroundColor: colors.background},
}));
