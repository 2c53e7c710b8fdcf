import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  getSelectedChanges,
  planImport,
  type SavedData,
} from '../../domain/import/planImport';
import type {Question, ResolvedImport} from '../../domain/import/resolveSource';
import {useFormatters} from '../../providers/LocaleProvider';
import type {ImportResult} from '../../services/importExport/applyImport';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {CardSegment} from '../../ui/CardSegment';
import {Divider} from '../../ui/Divider';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {SectionHeader} from '../../ui/SectionHeader';
import {DefaultStatusControl} from './DefaultStatusControl';
import {ImportSummary} from './ImportSummary';
import {IssueRow} from './IssueRow';
import {PlannedMarkRow} from './PlannedMarkRow';
import {PlannedTripRow} from './PlannedTripRow';
import {createPreviewItems, type PreviewItem} from './previewItems';
import {ProgressStep} from './ProgressStep';
import {QuestionRow} from './QuestionRow';
import {QuestionsHeader} from './QuestionsHeader';
import {QuestionSheet} from './QuestionSheet';
import {useApplyImport} from './useApplyImport';
import {useImportChoices} from './useImportChoices';

interface PreviewStepProps {
  resolvedImport: ResolvedImport;
  savedData: SavedData;
  onApplied: (result: ImportResult) => void;
  onStartOver: () => void;
}

export function PreviewStep({
  resolvedImport,
  savedData,
  onApplied,
  onStartOver,
}: PreviewStepProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const [choices, actions] = useImportChoices();
  const [openQuestion, setOpenQuestion] = useState<Question | null>(null);
  const {fraction, startImport, cancelImport} = useApplyImport(
    resolvedImport,
    onApplied,
  );
  const {changes, items} = useMemo(() => {
    const plan = planImport(resolvedImport, choices, savedData);
    return {
      changes: getSelectedChanges(plan),
      items: createPreviewItems(resolvedImport, plan),
    };
  }, [resolvedImport, choices, savedData]);

  if (fraction !== null) {
    return (
      <ProgressStep
        title={t('importExport.progress.saving')}
        fraction={fraction}
        onCancel={cancelImport}
      />
    );
  }

  const unansweredQuestions = resolvedImport.questions.filter(
    ({key}) =>
      !choices.placeAnswers.has(key) && !choices.statusAnswers.has(key),
  );
  const placeQuestions = unansweredQuestions.filter(
    question => question.type === 'place',
  );
  const usesDefaultStatus = resolvedImport.marks.some(
    mark => mark.status === null && mark.statusQuestionKey === null,
  );
  const hasChanges = changes.marks.length + changes.trips.length > 0;

  function renderItem({item}: {item: PreviewItem}): ReactElement {
    if (item.type === 'header') {
      const title = t(`importExport.preview.sections.${item.key}`);
      return item.key === 'questions' && placeQuestions.length > 1 ? (
        <QuestionsHeader
          title={title}
          onAcceptTopMatches={() =>
            actions.acceptFirstCandidates(placeQuestions)
          }
        />
      ) : (
        <SectionHeader title={title} detail={formatNumber(item.rowCount)} />
      );
    }
    const {row} = item;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {row.type === 'question' && (
          <QuestionRow
            question={row.question}
            choices={choices}
            onPress={() => setOpenQuestion(row.question)}
          />
        )}
        {row.type === 'issue' && <IssueRow issue={row.issue} />}
        {row.type === 'mark' && (
          <PlannedMarkRow
            mark={row.mark}
            onToggle={() => actions.toggleExclusion(row.key)}
          />
        )}
        {row.type === 'trip' && (
          <PlannedTripRow
            plannedTrip={row.trip}
            onToggle={() => actions.toggleExclusion(row.key)}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item =>
          item.type === 'header' ? item.type : item.row.type
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <ImportSummary
              changes={changes}
              caption={t('importExport.preview.mapCaption')}
            />
            {usesDefaultStatus && (
              <DefaultStatusControl
                status={choices.defaultStatus}
                onChange={actions.setDefaultStatus}
              />
            )}
          </>
        }
      />
      <Divider />
      <ScreenFooter>
        {unansweredQuestions.length > 0 && (
          <AppText variant="caption" color="textMuted" isCentered>
            {t('importExport.preview.unanswered', {
              count: unansweredQuestions.length,
            })}
          </AppText>
        )}
        {hasChanges ? (
          <Button
            label={t('importExport.preview.apply')}
            onPress={() => startImport(choices)}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('importExport.preview.startOver')}
            onPress={onStartOver}
          />
        )}
      </ScreenFooter>
      {openQuestion && (
        <QuestionSheet
          question={openQuestion}
          choices={choices}
          actions={actions}
          onClose={() => setOpenQuestion(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
