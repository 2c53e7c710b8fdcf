import type {MarkStatus} from '../../domain/userData';
import type {IconName} from '../../ui/Icon';

export const STATUS_ICONS: Record<MarkStatus, IconName> = {
  been: 'check-bold',
  want: 'star',
  lived: 'home',
};
