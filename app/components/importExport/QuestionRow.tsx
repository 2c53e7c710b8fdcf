import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportChoices} from '../../domain/import/importChoices';
import type {Question} from '../../domain/import/resolveSource';
import {useLocale} from '../../providers/LocaleProvider';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {getParentNames, getPlaceName, joinDetails} from './placeLabels';
import {PreviewListRow} from './PreviewListRow';

interface QuestionRowProps {
  question: Question;
  choices: ImportChoices;
  onPress: () => void;
}

export function QuestionRow({
  question,
  choices,
  onPress,
}: QuestionRowProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const {key, line, text, type} = question;

  function describeAnswer(): string | undefined {
    const place = choices.placeAnswers.get(key);
    const status = choices.statusAnswers.get(key);
    if (place) {
      return [
        getPlaceName(place, locale),
        ...getParentNames(place, locale),
      ].join(t('common.listSeparator'));
    }
    if (status) {
      return t(`status.${status}`);
    }
    return place === null || status === null
      ? t('importExport.question.leftOut')
      : undefined;
  }

  const answer = describeAnswer();
  return (
    <PreviewListRow
      leading={
        answer ? (
          <Icon name="check-circle-outline" color="textMuted" />
        ) : (
          <Icon name="help-circle" color="accentText" />
        )
      }
      title={text}
      subtitle={joinDetails([
        line !== null && t('importExport.preview.line', {line}),
        answer ?? t(`importExport.question.${type}`),
      ])}
      trailing={
        !answer && (
          <AppText variant="captionStrong" color="accentText">
            {t('importExport.question.choose')}
          </AppText>
        )
      }
      hasChevron
      onPress={() => onPress()}
    />
  );
}
