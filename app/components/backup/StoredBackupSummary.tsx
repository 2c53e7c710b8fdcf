import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {BackupMetadata} from '../../../contracts/backupApi';
import {useFormatters} from '../../providers/LocaleProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../styles/tokens';
import {ListRow} from '../../ui/ListRow';
import {formatByteCount} from './formatByteCount';

interface StoredBackupSummaryProps {
  backup: BackupMetadata;
}

export function StoredBackupSummary({
  backup,
}: StoredBackupSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  return (
    <ListRow
      icon="cloud-check-outline"
      title={formatTimestamp(backup.storedAt)}
      subtitle={formatByteCount(t, backup.byteCount)}
      style={useStyles().row}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    marginBottom: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
  },
}));
