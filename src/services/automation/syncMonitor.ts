import { getFailureText, getMonitoringText } from '@/domain/automation/notificationText';
import { getAlarmTime, isMonitoringRequired } from '@/domain/automation/schedule';
import type { AutomationState, RunContext } from '@/domain/automation/state';
import { getAutomationStatus } from '@/domain/automation/status';

import type { Dependencies } from '../dependencies';

/** Starts, updates or stops the foreground service. */
export async function syncService(
  { device }: Dependencies,
  state: AutomationState,
  context: RunContext,
): Promise<void> {
  if (isMonitoringRequired(state, context.zones)) {
    await device.monitor.startService(getMonitoringText(getAutomationStatus(state, context)));
  } else {
    await device.monitor.stopService();
  }
}

/** Updates the alarm, the service and the failure alert to match `state`. */
export async function syncMonitor(
  dependencies: Dependencies,
  state: AutomationState,
  context: RunContext,
): Promise<void> {
  const { monitor } = dependencies.device;
  monitor.setAlarm(getAlarmTime(state, context));
  await syncService(dependencies, state, context);
  monitor.setFailureAlert(getFailureText(getAutomationStatus(state, context)));
}
