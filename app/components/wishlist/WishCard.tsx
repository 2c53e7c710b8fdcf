import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {WishItem} from '../../domain/userData';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {CheckboxMark} from '../../ui/CheckboxMark';
import {FirstLineAligner} from '../../ui/FirstLineAligner';
import {Touchable} from '../../ui/Touchable';
import {CountryTags} from './CountryTags';

interface WishCardProps {
  item: WishItem;
  onToggle: (item: WishItem) => void;
}

export const WishCard = memo(
  ({item, onToggle}: WishCardProps): ReactElement => {
    const navigation = useNavigation();
    return (
      <Card style={styles.card}>
        <Touchable
          role="checkbox"
          aria-label={item.title}
          aria-checked={item.done}
          onPress={() => onToggle(item)}
          style={styles.checkbox}>
          <FirstLineAligner variant="subheading">
            <CheckboxMark isChecked={item.done} />
          </FirstLineAligner>
        </Touchable>
        <Touchable
          onPress={() => navigation.navigate('WishEditor', {wishId: item.id})}
          style={styles.content}>
          <AppText
            variant="subheading"
            color={item.done ? 'textMuted' : 'text'}
            style={item.done && styles.doneTitle}>
            {item.title}
          </AppText>
          {item.note !== null && (
            // A caption would take the direction of the locale, and a note keeps its own.
            <AppText color="textMuted" numberOfLines={2}>
              {item.note}
            </AppText>
          )}
          {item.countryIso2s.length > 0 && (
            <CountryTags iso2s={item.countryIso2s} />
          )}
        </Touchable>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', marginBottom: SPACING.md},
  checkbox: {
    paddingTop: SPACING.lg,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
  },
  content: {
    flex: 1,
    gap: 2,
    paddingVertical: SPACING.lg,
    paddingEnd: SPACING.lg,
  },
  doneTitle: {textDecorationLine: 'line-through'},
});
