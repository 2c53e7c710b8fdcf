import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isRightToLeft} from '../../domain/locales';
import {useLocale} from '../../providers/LocaleProvider';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {IconTile} from '../../ui/IconTile';
import {Sheet} from '../../ui/Sheet';

/**
 * Offers the restart that applies the direction of the current language. Only a press restarts,
 * so a device that ignores the direction cannot loop. It is a sheet because iOS shows one dialog
 * at a time, and a restore changes the language while its own dialog is open.
 */
export function DirectionPrompt(): ReactElement | null {
  const {t} = useTranslation();
  const {device} = useServices();
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(true);

  function restartApp(): void {
    setIsOpen(false);
    device
      .restartWithDirection(isRightToLeft(locale))
      .catch(() => showSnackbar(t('settings.direction.failed')));
  }

  if (!isOpen) {
    return null;
  }
  return (
    <Sheet
      title={t('settings.direction.title')}
      leading={<IconTile icon="swap-horizontal" />}
      onClose={() => setIsOpen(false)}>
      <AppText color="textMuted">{t('settings.direction.message')}</AppText>
      <Button label={t('settings.direction.restart')} onPress={restartApp} />
      <Button
        label={t('settings.direction.later')}
        variant="secondary"
        onPress={() => setIsOpen(false)}
      />
    </Sheet>
  );
}
