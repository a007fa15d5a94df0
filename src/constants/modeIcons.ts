import type { IconName } from '@/components/ui/Icon';
import type { RingerMode } from '@/domain/ringerMode';

export const MODE_ICONS: Record<RingerMode, IconName> = {
  normal: 'notifications',
  vibrate: 'vibrate',
  silent: 'notifications-off',
};
