import type {TFunction} from 'i18next';

import type {Locale} from '../../../domain/locales';
import type {Paper} from '../../../domain/travelBook/paper';
import type {Formatters} from '../../../i18n/formatters';
import type {ThemeColors} from '../../../styles/theme';

/** How a book is printed. */
export interface BookContext {
  t: TFunction;
  locale: Locale;
  formatters: Formatters;
  paper: Paper;
  /** The colours of a light theme. */
  colors: ThemeColors;
  showDisputed: boolean;
  hasWatermark: boolean;
}
