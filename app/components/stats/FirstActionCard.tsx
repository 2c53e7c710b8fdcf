import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';

interface FirstActionCardProps {
  action: 'firstCountry' | 'firstTrip';
  isPrimary: boolean;
  onPress: () => void;
}

export function FirstActionCard({
  action,
  isPrimary,
  onPress,
}: FirstActionCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card isPadded style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t(`stats.${action}.title`)}
      </AppText>
      <AppText color="textMuted">{t(`stats.${action}.message`)}</AppText>
      <Button
        label={t(`stats.${action}.action`)}
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={onPress}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
  button: {marginTop: SPACING.sm},
});
