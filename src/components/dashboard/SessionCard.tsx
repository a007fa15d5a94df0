import { Fragment, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { AutomationStatus } from '@/domain/automation/status';
import { RINGER_MODES } from '@/domain/ringerMode';
import { useClearOverrideMutation } from '@/hooks/useAutomation';

import { SessionRow } from './SessionRow';

/** Lists the active sessions, most restrictive first. */
export function SessionCard({ status }: { status: AutomationStatus }): ReactElement {
  const { mutate: clearOverride } = useClearOverrideMutation();
  const isOverridden = status.manualMode !== null;
  const sessions = [...status.sessions].sort(
    (first, second) =>
      RINGER_MODES.indexOf(second.zone.mode) - RINGER_MODES.indexOf(first.zone.mode),
  );

  return (
    <Card variant={isOverridden ? 'glass' : 'highlighted'}>
      {sessions.map((session, index) => (
        <Fragment key={session.zone.id}>
          {index > 0 && <Divider isInset />}
          <SessionRow session={session} status={status} />
        </Fragment>
      ))}
      {isOverridden && (
        <>
          <Divider isInset />
          <Button
            isCompact
            variant="text"
            icon="play"
            label="Resume automatic switching"
            onPress={clearOverride}
          />
        </>
      )}
    </Card>
  );
}
