import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {ExportCsvRow} from './ExportCsvRow';

/** The card in Settings that opens Import and exports CSV. */
export function ImportExportRows(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="tray-arrow-down"
        title={t('importExport.rows.import')}
        subtitle={t('importExport.rows.importDetail')}
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
      <ExportCsvRow content="marks" />
      <ExportCsvRow content="trips" />
    </RowGroup>
  );
}
