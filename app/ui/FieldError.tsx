import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {FirstLineAligner} from './FirstLineAligner';
import {Icon} from './Icon';

interface FieldErrorProps {
  message: string;
}

export function FieldError({message}: FieldErrorProps): ReactElement {
  useAnnouncement(message);

  return (
    <View style={styles.container}>
      <FirstLineAligner variant="caption">
        <Icon name="alert-circle" size={18} color="danger" />
      </FirstLineAligner>
      <AppText
        role="alert"
        variant="caption"
        color="danger"
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', gap: 6, marginTop: SPACING.sm},
  message: {flex: 1},
});
