import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AmbiguousDate, DateOrder} from '../../domain/import/importSource';
import {useFormatters} from '../../providers/LocaleProvider';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {IconTile} from '../../ui/IconTile';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {ScreenScrollView} from '../../ui/ScreenScrollView';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

interface DateOrderStepProps {
  ambiguousDate: AmbiguousDate;
  onChoose: (dateOrder: DateOrder) => void;
}

export function DateOrderStep({
  ambiguousDate,
  onChoose,
}: DateOrderStepProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (
    <ScreenScrollView contentStyle={styles.content}>
      <View style={styles.heading}>
        <IconTile icon="calendar-question" size={72} />
        <AppText role="heading" variant="heading" isCentered>
          {t('importExport.dateOrder.title', {date: ambiguousDate.text})}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('importExport.dateOrder.message', {line: ambiguousDate.line})}
        </AppText>
      </View>
      <RowGroup>
        {DATE_ORDERS.map(dateOrder => (
          <ListRow
            key={dateOrder}
            title={formatDate(ambiguousDate[dateOrder])}
            subtitle={t(`importExport.dateOrder.${dateOrder}`)}
            hasChevron
            onPress={() => onChoose(dateOrder)}
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.xl},
  heading: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
