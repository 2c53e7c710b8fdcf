import {useState} from 'react';

import type {Place} from '../../domain/import/gazetteer';
import {
  DEFAULT_CHOICES,
  type ImportChoices,
} from '../../domain/import/importChoices';
import type {PlaceQuestion} from '../../domain/import/resolveSource';
import type {MarkStatus} from '../../domain/userData';

export interface ChoiceActions {
  setDefaultStatus: (status: MarkStatus) => void;
  answerPlace: (questionKey: string, place: Place | null) => void;
  answerStatus: (questionKey: string, status: MarkStatus | null) => void;
  acceptFirstCandidates: (questions: readonly PlaceQuestion[]) => void;
  toggleExclusion: (key: string) => void;
}

export function useImportChoices(): [ImportChoices, ChoiceActions] {
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const updateChoices = (
    getChanges: (current: ImportChoices) => Partial<ImportChoices>,
  ): void => setChoices(current => ({...current, ...getChanges(current)}));

  return [
    choices,
    {
      setDefaultStatus: defaultStatus => updateChoices(() => ({defaultStatus})),
      answerPlace: (questionKey, place) =>
        updateChoices(({placeAnswers}) => ({
          placeAnswers: new Map(placeAnswers).set(questionKey, place),
        })),
      answerStatus: (questionKey, status) =>
        updateChoices(({statusAnswers}) => ({
          statusAnswers: new Map(statusAnswers).set(questionKey, status),
        })),
      acceptFirstCandidates: questions =>
        updateChoices(({placeAnswers}) => ({
          placeAnswers: new Map([
            ...placeAnswers,
            ...questions.map(
              ({key, candidates}) => [key, candidates[0]] as const,
            ),
          ]),
        })),
      toggleExclusion: key =>
        updateChoices(current => {
          const excludedKeys = new Set(current.excludedKeys);
          if (!excludedKeys.delete(key)) {
            excludedKeys.add(key);
          }
          return {excludedKeys};
        }),
    },
  ];
}
