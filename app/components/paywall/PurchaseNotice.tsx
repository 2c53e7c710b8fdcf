import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';

export type NoticeKind = 'offline' | 'unavailable' | 'pending' | 'failed';

const NOTICE_ICONS: Record<NoticeKind, IconName> = {
  offline: 'wifi-off',
  unavailable: 'store-alert-outline',
  pending: 'clock-outline',
  failed: 'alert-circle-outline',
};

interface PurchaseNoticeProps {
  kind: NoticeKind;
}

export function PurchaseNotice({kind}: PurchaseNoticeProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const message = t(`paywall.notices.${kind}`);
  const color = kind === 'failed' ? 'danger' : 'text';
  useAnnouncement(message);

  return (
    <View style={styles.notice}>
      <Icon name={NOTICE_ICONS[kind]} color={color} />
      <AppText
        role="alert"
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.4}
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  message: {flex: 1},
}));
