import type {ReactElement} from 'react';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../../ui/AppText';

interface ThemeNoteProps {
  message: string;
}

/** A note about the selected theme, which a screen reader announces while its focus stays on the tile. */
export function ThemeNote({message}: ThemeNoteProps): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="caption" color="textMuted">
      {message}
    </AppText>
  );
}
