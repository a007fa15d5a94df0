import type { WifiState } from './deviceState';
import type { Zone } from './zone';

function normalizeSsid(ssid: string): string {
  return ssid.trim().toLowerCase();
}

/** Returns the connected SSID that differs from `ssid` only in case or surrounding spaces. */
export function findSuggestedSsid(ssid: string, wifi: WifiState): string | undefined {
  if (wifi.status !== 'connected' || wifi.ssids.includes(ssid)) return undefined;
  return wifi.ssids.find((connectedSsid) => normalizeSsid(connectedSsid) === normalizeSsid(ssid));
}

/** Says why a valid `ssid` may be a mistake, or returns `null`. It never prevents a save. */
export function getSsidWarning(
  ssid: string,
  wifi: WifiState,
  otherZones: readonly Zone[],
): string | null {
  const isConnected = wifi.status === 'connected' && wifi.ssids.includes(ssid);
  if (!isConnected && ssid !== ssid.trimStart()) return 'This name starts with a space.';
  if (!isConnected && ssid !== ssid.trimEnd()) return 'This name ends with a space.';

  const zoneWithSsid = otherZones.find((zone) => zone.type === 'wifi' && zone.ssid === ssid);
  return zoneWithSsid ? `Your zone “${zoneWithSsid.name}” already uses this network.` : null;
}
