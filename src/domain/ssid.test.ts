import type { WifiState } from './deviceState';
import { findSuggestedSsid, getSsidWarning } from './ssid';

const STUDIO_WIFI: WifiState = { status: 'connected', ssids: ['Studio-5G'] };

describe('findSuggestedSsid', () => {
  it.each(['studio-5g', ' Studio-5G', 'studio-5g '])('suggests Studio-5G for "%s"', (ssid) => {
    expect(findSuggestedSsid(ssid, STUDIO_WIFI)).toBe('Studio-5G');
  });

  it.each(['Studio-5G', 'Studio', ''])('suggests nothing for "%s"', (ssid) => {
    expect(findSuggestedSsid(ssid, STUDIO_WIFI)).toBeUndefined();
  });

  it('suggests nothing while disconnected', () => {
    expect(findSuggestedSsid('studio-5g', { status: 'disconnected' })).toBeUndefined();
  });
});

describe('getSsidWarning', () => {
  it('reports a leading space', () => {
    expect(getSsidWarning(' Guest', STUDIO_WIFI, [])).toBe('This name starts with a space.');
  });

  it('reports a trailing space', () => {
    expect(getSsidWarning('Guest ', STUDIO_WIFI, [])).toBe('This name ends with a space.');
  });

  it('accepts a trailing space that the connected SSID also has', () => {
    expect(getSsidWarning('Guest ', { status: 'connected', ssids: ['Guest '] }, [])).toBeNull();
  });

  it('accepts a space between words', () => {
    expect(getSsidWarning('Café Guest', STUDIO_WIFI, [])).toBeNull();
  });
});
