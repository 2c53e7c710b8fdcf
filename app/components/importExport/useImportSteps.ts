import {useEffect, useRef, useState} from 'react';

import type {AmbiguousDate, DateOrder} from '../../domain/import/importSource';
import {parseText} from '../../domain/import/parseText';
import type {SavedData} from '../../domain/import/planImport';
import type {ResolvedImport} from '../../domain/import/resolveSource';
import {useLocale} from '../../providers/LocaleProvider';
import {useServices} from '../../providers/ServicesContext';
import {
  readSavedData,
  type ImportResult,
} from '../../services/importExport/applyImport';
import type {ImportControl} from '../../services/importExport/ImportContext';
import {
  getImportFailure,
  type ImportFailure,
} from '../../services/importExport/importFailure';
import {matchSource} from '../../services/importExport/matchSource';
import {
  readImportFile,
  removeStagedFiles,
  type SourceParser,
} from '../../services/importExport/readImportFile';
import {reportProgress} from '../../services/importExport/reportProgress';
import {useImportContext} from './useImportContext';

export type ImportStep =
  | {name: 'input'; isPickingFile?: boolean}
  | {name: 'reading'; fraction: number}
  | {name: 'dateOrder'; ambiguousDate: AmbiguousDate; parseSource: SourceParser}
  | {name: 'preview'; resolvedImport: ResolvedImport; savedData: SavedData}
  | {name: 'result'; result: ImportResult}
  | {name: 'failure'; failure: ImportFailure};

interface ImportSteps {
  step: ImportStep;
  previewText: (text: string) => void;
  previewFile: () => void;
  previewSource: (parseSource: SourceParser, dateOrder: DateOrder) => void;
  showResult: (result: ImportResult) => void;
  /** Cancels any work and returns to the input step. */
  resetSteps: () => void;
}

/** The Import screen's state, from the input to the result. */
export function useImportSteps(): ImportSteps {
  const context = useImportContext();
  const {documentPicker, fileSystem} = useServices();
  const locale = useLocale();
  const [step, setStep] = useState<ImportStep>({name: 'input'});
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      void removeStagedFiles(fileSystem);
    },
    [fileSystem],
  );

  /** Shows the step that `loadStep` resolves to, unless it has been cancelled or replaced. */
  async function runStep(
    loadStep: (control: ImportControl) => Promise<ImportStep>,
  ): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    const showStep = (nextStep: ImportStep): void => {
      if (!signal.aborted) {
        setStep(nextStep);
      }
    };
    try {
      showStep(
        await loadStep({
          signal,
          onProgress: fraction => showStep({name: 'reading', fraction}),
        }),
      );
    } catch (error) {
      showStep({name: 'failure', failure: getImportFailure(error)});
    }
  }

  async function loadPreview(
    parseSource: SourceParser,
    dateOrder: DateOrder | null,
    control: ImportControl,
  ): Promise<ImportStep> {
    await reportProgress(control, 0);
    const source = parseSource(dateOrder);
    if (source.ambiguousDate) {
      return {
        name: 'dateOrder',
        ambiguousDate: source.ambiguousDate,
        parseSource,
      };
    }
    return {
      name: 'preview',
      resolvedImport: await matchSource(
        context.referenceDatabase,
        source,
        locale,
        control,
      ),
      savedData: await readSavedData(context.userDatabase),
    };
  }

  return {
    step,
    previewText: text =>
      runStep(control =>
        loadPreview(dateOrder => parseText(text, dateOrder), null, control),
      ),
    previewFile: () =>
      runStep(async control => {
        // The picker copies the file before it returns, which takes seconds for a large archive.
        setStep({name: 'input', isPickingFile: true});
        const file = await documentPicker.pickDocument();
        if (file === null) {
          return {name: 'input'};
        }
        control.onProgress(0);
        return loadPreview(
          await readImportFile(context, file.path),
          null,
          control,
        );
      }),
    previewSource: (parseSource, dateOrder) =>
      runStep(control => loadPreview(parseSource, dateOrder, control)),
    showResult: result => setStep({name: 'result', result}),
    resetSteps: () => {
      abortControllerRef.current?.abort();
      setStep({name: 'input'});
    },
  };
}
