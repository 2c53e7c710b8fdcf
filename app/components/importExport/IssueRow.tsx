import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportIssue} from '../../domain/import/importSource';
import {Icon} from '../../ui/Icon';
import {isIgnoredPart} from './previewItems';
import {PreviewListRow} from './PreviewListRow';

/** An unmatched line can be megabytes long. */
const MAX_TEXT_LENGTH = 100;

interface IssueRowProps {
  issue: ImportIssue;
}

export function IssueRow({issue}: IssueRowProps): ReactElement {
  const {t} = useTranslation();
  const {line, text, reason} = issue;
  return (
    <PreviewListRow
      leading={
        isIgnoredPart(issue) ? (
          <Icon name="minus-circle-outline" color="textMuted" />
        ) : (
          <Icon name="alert-circle-outline" color="danger" />
        )
      }
      title={
        text.length > MAX_TEXT_LENGTH
          ? `${text.slice(0, MAX_TEXT_LENGTH)}…`
          : text
      }
      subtitle={t(`importExport.issues.${reason}`)}
      value={line === null ? undefined : t('importExport.preview.line', {line})}
    />
  );
}
