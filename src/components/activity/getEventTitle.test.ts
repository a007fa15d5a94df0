import { getEventTitle } from './getEventTitle';

describe('getEventTitle', () => {
  it.each([
    ['enter', null, 'Arrived at Office'],
    ['exit', null, 'Left Office'],
    ['wifi_connect', null, 'Connected to Office'],
    ['wifi_disconnect', null, 'Disconnected from Office'],
    ['manual', null, 'You changed the mode'],
    ['contact_override', null, 'Important call rang through'],
    ['restore_skipped', null, 'Left Office, kept your choice'],
    ['enter', 'zone_edited', 'Still at Office'],
    ['wifi_connect', 'zone_edited', 'Still connected to Office'],
    ['exit', 'zone_edited', 'You edited Office'],
    ['exit', 'zone_deleted', 'You deleted Office'],
    ['exit', 'permission_lost', 'Paused Office for a missing permission'],
    ['exit', 'hold_expired', 'Could no longer detect Office'],
    ['wifi_disconnect', 'zone_disabled', 'You turned off Office'],
    ['restore_skipped', 'zone_deleted', 'You deleted Office, kept your choice'],
    ['manual', 'override_cleared', 'You resumed automatic switching'],
  ] as const)('describes %s with reason %s as "%s"', (cause, reason, expectedTitle) => {
    expect(getEventTitle({ cause, reason, zoneName: 'Office', toMode: 'normal' })).toBe(
      expectedTitle,
    );
  });

  it('says that a call could not ring when the switch to Normal failed', () => {
    const title = getEventTitle({
      cause: 'contact_override',
      reason: null,
      zoneName: 'Office',
      toMode: 'silent',
    });

    expect(title).toBe('Important call couldn’t ring');
  });
});
