import { Fragment, type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import {
  getMissingPermissions,
  PERMISSION_KEYS,
  type PermissionKey,
  type PermissionStatuses,
} from '@/domain/permissions';
import { useFixPermissionMutation } from '@/hooks/useHealth';

import { PermissionRow } from './PermissionRow';

/** Google Play requires "location", the feature and "closed or not in use" before the prompt. */
const BACKGROUND_LOCATION_DISCLOSURE =
  'Sotto uses location data to switch your ringer when you enter or leave a zone, even when the app is closed or not in use. Sotto never sends it anywhere.\n\nChoose “Allow all the time” next.';

export function PermissionList({ permissions }: { permissions: PermissionStatuses }): ReactElement {
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const { mutate: fixPermission } = useFixPermissionMutation();
  const sections = [
    { title: 'Missing', keys: getMissingPermissions(permissions) },
    { title: 'Ready', keys: PERMISSION_KEYS.filter((key) => permissions[key]) },
  ].filter(({ keys }) => keys.length > 0);

  function startFix(key: PermissionKey): void {
    if (key === 'backgroundLocation') setIsDisclosureOpen(true);
    else fixPermission(key);
  }

  function acceptDisclosure(): void {
    setIsDisclosureOpen(false);
    fixPermission('backgroundLocation');
  }

  return (
    <>
      {sections.map(({ title, keys }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <Card>
            {keys.map((key, index) => (
              <Fragment key={key}>
                {index > 0 && <Divider isInset />}
                <PermissionRow
                  permissionKey={key}
                  isGranted={permissions[key]}
                  isNextStep={index === 0}
                  onFix={() => startFix(key)}
                />
              </Fragment>
            ))}
          </Card>
        </Fragment>
      ))}
      <ConfirmDialog
        isOpen={isDisclosureOpen}
        icon="navigate"
        title="Use your location in the background?"
        message={BACKGROUND_LOCATION_DISCLOSURE}
        confirmLabel="Agree"
        cancelLabel="Not now"
        onConfirm={acceptDisclosure}
        onCancel={() => setIsDisclosureOpen(false)}
      />
    </>
  );
}
