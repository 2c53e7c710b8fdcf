import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useLocale} from '../../providers/LocaleProvider';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {useTheme} from '../../providers/ThemeProvider';
import {
  exportCsv,
  type CsvContent,
} from '../../services/importExport/exportCsv';
import {ListRow} from '../../ui/ListRow';
import {useImportContext} from './useImportContext';

interface ExportCsvRowProps {
  content: CsvContent;
}

export function ExportCsvRow({content}: ExportCsvRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const locale = useLocale();
  const context = useImportContext();
  const {shareSheet} = useServices();
  const isMarks = content === 'marks';

  const {mutate, isPending} = useMutation({
    mutationFn: async () => {
      const path = await exportCsv(context, content, locale);
      if (path === null) {
        showSnackbar(
          t(
            isMarks ? 'importExport.rows.noMarks' : 'importExport.rows.noTrips',
          ),
        );
      } else {
        await shareSheet.shareFile(path, 'text/csv');
      }
    },
    onError: () => showSnackbar(t('importExport.rows.exportFailed')),
  });

  return (
    <ListRow
      icon={isMarks ? 'map-marker-multiple-outline' : 'bag-suitcase-outline'}
      title={t(`importExport.rows.${content}`)}
      trailing={isPending && <ActivityIndicator color={colors.accent} />}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
