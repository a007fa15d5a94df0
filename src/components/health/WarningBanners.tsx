import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import type { AutomationStatus } from '@/domain/automation/status';
import type { Warning, WarningFix } from '@/domain/automation/warnings';
import { useFixWarningMutation } from '@/hooks/useHealth';

const FIX_CONTROLS: Record<WarningFix, { icon: IconName; label: string }> = {
  allowDndAccess: { icon: 'alert-circle', label: 'Allow' },
  retryModeChange: { icon: 'alert-circle', label: 'Try again' },
  enableLocation: { icon: 'location', label: 'Turn on' },
  restartMonitoring: { icon: 'pause-circle', label: 'Restart' },
  disableAutoRevoke: { icon: 'hourglass', label: 'Turn off' },
};

type WarningBannersProps = { warnings: Warning[]; status: AutomationStatus };

export function WarningBanners({ warnings, status }: WarningBannersProps): ReactElement[] {
  const { mutate: fixWarning } = useFixWarningMutation(status);

  return warnings.map(({ title, message, fix, isFailure }) => (
    <Banner
      key={fix}
      variant={isFailure ? 'danger' : 'warning'}
      icon={FIX_CONTROLS[fix].icon}
      title={title}
      message={message}
      action={{ label: FIX_CONTROLS[fix].label, onPress: () => fixWarning(fix) }}
    />
  ));
}
