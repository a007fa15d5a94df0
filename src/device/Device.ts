import type { AddressSearch } from './AddressSearch';
import type { BackgroundMonitor } from './BackgroundMonitor';
import type { CallWatcher } from './CallWatcher';
import type { ContactPicker } from './ContactPicker';
import type { LocationWatcher } from './LocationWatcher';
import type { MailComposer } from './MailComposer';
import type { PermissionControl } from './PermissionControl';
import type { RingerControl } from './RingerControl';
import type { SystemInfo } from './SystemInfo';
import type { WifiWatcher } from './WifiWatcher';

/** Everything that the services need from the phone. */
export type Device = {
  ringer: RingerControl;
  location: LocationWatcher;
  wifi: WifiWatcher;
  calls: CallWatcher;
  monitor: BackgroundMonitor;
  permissions: PermissionControl;
  contactPicker: ContactPicker;
  mailComposer: MailComposer;
  addressSearch: AddressSearch;
  system: SystemInfo;
};
