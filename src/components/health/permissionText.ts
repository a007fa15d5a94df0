import type { IconName } from '@/components/ui/Icon';
import type { PermissionKey } from '@/domain/permissions';

type PermissionText = {
  icon: IconName;
  title: string;
  /** Shown in its row while it is granted. */
  purpose: string;
  /** Shown in its row while it is missing. */
  instruction: string;
  /** Summarizes the missing permissions when this is the first of them. */
  consequence: string;
};

export const PERMISSION_TEXTS: Record<PermissionKey, PermissionText> = {
  foregroundLocation: {
    icon: 'location',
    title: 'Location',
    purpose: 'Finds you and your Wi-Fi',
    instruction: 'Choose “Precise” and “While using the app”.',
    consequence: 'Zones can’t work until you allow precise location.',
  },
  backgroundLocation: {
    icon: 'navigate',
    title: 'Background location',
    purpose: 'Works with Sotto closed',
    instruction: 'Choose “Allow all the time” so zones work.',
    consequence: 'Zones are paused until you allow background location.',
  },
  dndAccess: {
    icon: 'moon',
    title: 'Do Not Disturb access',
    purpose: 'Switches to Silent',
    instruction: 'Silent zones only vibrate until you allow it for Sotto.',
    consequence: 'Sotto can’t switch to or from Silent.',
  },
  batteryOptimization: {
    icon: 'battery-charging',
    title: 'Unrestricted battery',
    purpose: 'Keeps watching all day',
    instruction: 'Battery optimization can delay or stop switching.',
    consequence: 'Android may delay or stop switching.',
  },
  notifications: {
    icon: 'notifications',
    title: 'Notifications',
    purpose: 'Shows that it’s watching',
    instruction: 'You won’t see what Sotto does, or if a switch fails.',
    consequence: 'Sotto can’t alert you if a switch fails.',
  },
  phoneState: {
    icon: 'call',
    title: 'Phone state',
    purpose: 'Lets important calls ring',
    instruction: 'Ring-through is inactive. Allow Phone and Call logs.',
    consequence: 'Important calls can’t ring through.',
  },
};
