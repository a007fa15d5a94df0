import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useOpenLocationSettingsMutation } from '@/hooks/usePosition';
import type { AccessProblem } from '@/hooks/useZoneCenter';

type LocationAccessButtonProps = { problem: AccessProblem; onLocate: () => void };

/** Offers the action of `LocationProblemBanner` once that banner would cover the circle. */
export function LocationAccessButton({
  problem,
  onLocate,
}: LocationAccessButtonProps): ReactElement {
  const { mutate: openLocationSettings } = useOpenLocationSettingsMutation();

  return problem === 'permissionMissing' ? (
    <Button isCompact variant="tonal" label="Allow location" onPress={onLocate} />
  ) : (
    <Button isCompact variant="tonal" label="Turn on location" onPress={openLocationSettings} />
  );
}
