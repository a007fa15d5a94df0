import type { RunContext } from '@/domain/automation/state';
import type { StatusContext } from '@/domain/automation/status';
import type { CallState } from '@/domain/deviceState';
import { normalizePhoneNumber } from '@/domain/phoneNumber';
import type { Trigger } from '@/domain/trigger';

import type { Dependencies } from '../dependencies';

export async function readStatusContext({ device, stores }: Dependencies): Promise<StatusContext> {
  const [permissions, isLocationEnabled] = await Promise.all([
    device.permissions.getStatuses(),
    device.location.isEnabled(),
  ]);
  return {
    now: device.system.getTime(),
    ringer: device.ringer.getMode(),
    wifi: device.wifi.getState(),
    call: device.calls.getState(),
    permissions,
    isLocationEnabled,
    isServiceRunning: device.monitor.isServiceRunning(),
    zones: stores.zones.listZones(),
    manualOverrideUntilExit: stores.settings.getSettings().manualOverrideUntilExit,
  };
}

export async function readRunContext(
  dependencies: Dependencies,
  trigger: Trigger,
): Promise<RunContext> {
  const context = await readStatusContext(dependencies);
  return { ...context, trigger, isCallerImportant: isImportantCall(dependencies, context.call) };
}

function isImportantCall({ device, stores }: Dependencies, call: CallState): boolean {
  if (call.number === null) return false;
  const caller = normalizePhoneNumber(call.number, device.calls.getRegionCode());
  return caller !== null && stores.contacts.findContactByNumber(caller.number) !== undefined;
}
