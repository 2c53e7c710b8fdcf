import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getPlaceKey, type Place} from '../../domain/import/gazetteer';
import type {ImportChoices} from '../../domain/import/importChoices';
import type {Question} from '../../domain/import/resolveSource';
import {MARK_STATUSES, type MarkStatus} from '../../domain/userData';
import {useLocale} from '../../providers/LocaleProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {Flag} from '../../ui/Flag';
import {Icon} from '../../ui/Icon';
import {RowGroup} from '../../ui/RowGroup';
import {Sheet} from '../../ui/Sheet';
import {STATUS_ICONS} from '../marks/statusIcons';
import {getParentNames, getPlaceName, joinDetails} from './placeLabels';
import {PreviewListRow} from './PreviewListRow';
import type {ChoiceActions} from './useImportChoices';

interface Option {
  key: string;
  leading: ReactNode;
  title: string;
  subtitle?: string;
  value?: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface QuestionSheetProps {
  question: Question;
  choices: ImportChoices;
  actions: ChoiceActions;
  onClose: () => void;
}

export function QuestionSheet({
  question,
  choices,
  actions,
  onClose,
}: QuestionSheetProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const isPlaceQuestion = question.type === 'place';
  const answer = (
    isPlaceQuestion ? choices.placeAnswers : choices.statusAnswers
  ).get(question.key);

  const createPlaceOption = (place: Place): Option => ({
    key: getPlaceKey(place),
    leading: <Flag iso2={place.countryIso2} />,
    title: getPlaceName(place, locale),
    subtitle: joinDetails([
      place.kind === 'region' && t('importExport.question.region'),
      getParentNames(place, locale).join(t('common.listSeparator')),
    ]),
    value: place.city?.population
      ? t('importExport.question.population', {count: place.city.population})
      : undefined,
    isSelected: answer === place,
    onSelect: () => actions.answerPlace(question.key, place),
  });
  const createStatusOption = (status: MarkStatus): Option => ({
    key: status,
    leading: <Icon name={STATUS_ICONS[status]} color={status} />,
    title: t(`status.${status}`),
    isSelected: answer === status,
    onSelect: () => actions.answerStatus(question.key, status),
  });
  const options: Option[] = [
    ...(isPlaceQuestion
      ? question.candidates.map(createPlaceOption)
      : MARK_STATUSES.map(createStatusOption)),
    {
      key: 'none',
      leading: <Icon name="minus-circle-outline" color="textMuted" />,
      title: t('importExport.question.leaveOut'),
      isSelected: answer === null,
      onSelect: () =>
        (isPlaceQuestion ? actions.answerPlace : actions.answerStatus)(
          question.key,
          null,
        ),
    },
  ];

  return (
    <Sheet
      title={question.text}
      subtitle={t(`importExport.question.${question.type}`)}
      onClose={onClose}>
      <RowGroup style={styles.rows}>
        {options.map(({key, leading, isSelected, onSelect, ...rowProps}) => (
          <PreviewListRow
            key={key}
            {...rowProps}
            role="radio"
            aria-checked={isSelected}
            leading={
              <View style={styles.leading}>
                {isSelected ? (
                  <Icon name="check-circle" size={28} color="accentText" />
                ) : (
                  leading
                )}
              </View>
            }
            onPress={() => {
              onSelect();
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  rows: {backgroundColor: colors.background},
  // A flag's width, which aligns the titles of rows with flags and rows with icons.
  leading: {width: 28, alignItems: 'center'},
}));
