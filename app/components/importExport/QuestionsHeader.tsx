import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {SPACING} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {SectionHeader} from '../../ui/SectionHeader';

/** In a narrower window, the title and the chip would both wrap. */
const MIN_INLINE_WIDTH = 340;

interface QuestionsHeaderProps {
  title: string;
  onAcceptTopMatches: () => void;
}

export function QuestionsHeader({
  title,
  onAcceptTopMatches,
}: QuestionsHeaderProps): ReactElement {
  const {t} = useTranslation();
  const isStacked = useIsTextLarge(MIN_INLINE_WIDTH);
  const action = (
    <View style={isStacked ? styles.stackedAction : styles.inlineAction}>
      <Chip
        label={t('importExport.preview.useTopMatches')}
        onPress={onAcceptTopMatches}
      />
    </View>
  );
  return (
    <View>
      <SectionHeader title={title} trailing={!isStacked && action} />
      {isStacked && action}
    </View>
  );
}

const styles = StyleSheet.create({
  inlineAction: {maxWidth: '60%'},
  stackedAction: {alignItems: 'flex-start', paddingBottom: SPACING.sm},
});
