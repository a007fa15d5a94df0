import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HealthNotes } from '@/components/health/HealthNotes';
import { HealthSummary } from '@/components/health/HealthSummary';
import { OverrideSetting } from '@/components/health/OverrideSetting';
import { PermissionList } from '@/components/health/PermissionList';
import { PrivacyNote } from '@/components/health/PrivacyNote';
import { WarningBanners } from '@/components/health/WarningBanners';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import type { AutomationStatus } from '@/domain/automation/status';
import { getMissingPermissions, PERMISSION_KEYS } from '@/domain/permissions';
import { useAutomationStatusQuery } from '@/hooks/useAutomation';
import { useHealthWarnings } from '@/hooks/useHealth';
import type { RootScreenProps } from '@/navigation/routes';

const SUMMARY_HEIGHT = 108;
const PERMISSION_LIST_HEIGHT = 397;

export function HealthScreen({ navigation, route }: RootScreenProps<'Health'>): ReactElement {
  const statusQuery = useAutomationStatusQuery();
  const hasMissingPermissions =
    statusQuery.isSuccess && getMissingPermissions(statusQuery.data.permissions).length > 0;

  return (
    <Screen
      hasFooterDivider
      footer={
        route.params?.isOnboarding && (
          <>
            <Button
              label="Continue"
              variant={hasMissingPermissions ? 'tonal' : 'primary'}
              onPress={navigation.goBack}
            />
            <DoubleTapGuard />
          </>
        )
      }
    >
      <ScreenHeader title="Health" subtitle="What Sotto needs to work" onBack={navigation.goBack} />
      {statusQuery.isPending && (
        <>
          <Skeleton height={SUMMARY_HEIGHT} rowCount={1} />
          <SectionLabel>Checking</SectionLabel>
          <View aria-hidden>
            <Skeleton height={PERMISSION_LIST_HEIGHT} rowCount={PERMISSION_KEYS.length} />
          </View>
        </>
      )}
      {statusQuery.isError && (
        <ErrorState title="Couldn’t check permissions" onRetry={statusQuery.refetch} />
      )}
      {statusQuery.isSuccess && <HealthReport status={statusQuery.data} />}
    </Screen>
  );
}

function HealthReport({ status }: { status: AutomationStatus }): ReactElement {
  const warnings = useHealthWarnings(status);

  return (
    <>
      <HealthSummary
        missingKeys={getMissingPermissions(status.permissions)}
        warningCount={warnings.length}
      />
      <WarningBanners warnings={warnings} status={status} />
      <PermissionList permissions={status.permissions} />
      <PrivacyNote />
      <SectionLabel>Good to know</SectionLabel>
      <HealthNotes />
      <SectionLabel>Your choice</SectionLabel>
      <OverrideSetting isEnabled={status.manualOverrideUntilExit} />
    </>
  );
}
