import type {ReactElement} from 'react';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText, type AppTextProps} from './AppText';

interface AnnouncedTextProps extends AppTextProps {
  children: string;
}

/** Text that a screen reader announces on mount and after each change, while its focus stays elsewhere. */
export function AnnouncedText(textProps: AnnouncedTextProps): ReactElement {
  useAnnouncement(textProps.children);
  return <AppText {...textProps} />;
}
