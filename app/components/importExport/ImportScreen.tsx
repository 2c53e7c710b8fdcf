import {usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {DateOrderStep} from './DateOrderStep';
import {FailureStep} from './FailureStep';
import {InputStep} from './InputStep';
import {PreviewStep} from './PreviewStep';
import {ProgressStep} from './ProgressStep';
import {ResultStep} from './ResultStep';
import {useImportSteps} from './useImportSteps';

export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const {
    step,
    previewText,
    previewFile,
    previewSource,
    showResult,
    resetSteps,
  } = useImportSteps();

  useUnsavedChangesGuard(step.name === 'input' && text.trim() !== '');
  // Going back from a later step returns to the input, which keeps its text.
  usePreventRemove(step.name !== 'input' && step.name !== 'result', resetSteps);

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'input':
        return (
          <InputStep
            text={text}
            onChangeText={setText}
            onPreview={() => previewText(text)}
            isPickingFile={step.isPickingFile ?? false}
            onChooseFile={previewFile}
          />
        );
      case 'reading':
        return (
          <ProgressStep
            title={t('importExport.progress.reading')}
            fraction={step.fraction}
            onCancel={resetSteps}
          />
        );
      case 'dateOrder':
        return (
          <DateOrderStep
            ambiguousDate={step.ambiguousDate}
            onChoose={dateOrder => previewSource(step.parseSource, dateOrder)}
          />
        );
      case 'preview':
        return (
          <PreviewStep
            resolvedImport={step.resolvedImport}
            savedData={step.savedData}
            onApplied={showResult}
            onStartOver={resetSteps}
          />
        );
      case 'result':
        return <ResultStep result={step.result} onUndone={resetSteps} />;
      case 'failure':
        return (
          <FailureStep
            failure={step.failure}
            onChooseFile={previewFile}
            onStartOver={resetSteps}
          />
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(
          step.name === 'preview'
            ? 'importExport.preview.title'
            : 'importExport.title',
        )}
      />
      {renderStep()}
    </Screen>
  );
}
