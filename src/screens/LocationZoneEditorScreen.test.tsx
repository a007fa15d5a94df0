import { createTestApp, type TestApp, type TestAppOptions } from '@test/createTestApp';
import { getPointAt, INSIDE_POSITION, OFFICE_CENTER } from '@test/fixtures';
import { pressControl, renderApp } from '@test/renderApp';
import { fillField, getMap, openNewZone, pressMap } from '@test/zoneScreens';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { ZoneMapProps } from '@/device/ZoneMap';
import { SECOND_MS } from '@/domain/duration';

const WITHOUT_LOCATION = { permissions: { foregroundLocation: false } };

async function openEditor(options?: TestAppOptions): Promise<TestApp> {
  const app = await createTestApp({ position: INSIDE_POSITION, ...options });
  await renderApp({ app });
  await openNewZone('Location');
  return app;
}

async function openEditorWithLocationOff(): Promise<TestApp> {
  const app = await createTestApp();
  await app.device.setLocationEnabled(false);
  await renderApp({ app });
  await openNewZone('Location');
  return app;
}

describe('the centre', () => {
  it('is placed by a tap on the map', async () => {
    await openEditor();

    await pressMap(getPointAt(500));

    expect(getMap().props.circles).toMatchObject([{ ...getPointAt(500), radiusM: 150 }]);
  });

  it('is not moved by a position that arrives after a tap', async () => {
    const app = await openEditor();
    const resumeRequests = app.device.location.suspendRequests();
    await pressControl('button', 'Use my location');
    await pressMap(getPointAt(500));

    await act(async () => resumeRequests());

    expect(getMap().props.circles).toMatchObject([getPointAt(500)]);
  });

  it.each([
    { distanceM: 100, expectedLabel: 'You’re inside' },
    { distanceM: 500, expectedLabel: 'You’re outside' },
  ])('$distanceM m from the phone shows "$expectedLabel"', async ({ distanceM, expectedLabel }) => {
    await openEditor();

    await pressMap(getPointAt(distanceM));

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('a tap on the world view', () => {
  it('asks for the exact spot', async () => {
    await openEditor(WITHOUT_LOCATION);

    await pressMap(OFFICE_CENTER);

    expect(screen.getByText('Now tap the exact spot')).toBeOnTheScreen();
  });

  it('is refined by the next tap', async () => {
    await openEditor(WITHOUT_LOCATION);
    await pressMap(OFFICE_CENTER);

    await pressMap(getPointAt(500));

    expect(screen.queryByText('Now tap the exact spot')).toBeNull();
  });

  it('leaves a way to allow location', async () => {
    const { device } = await openEditor(WITHOUT_LOCATION);
    device.permissions.respondToScreen = () => device.setPermission('foregroundLocation', true);
    await pressMap(getPointAt(500));

    await pressControl('button', 'Allow location');

    expect(getMap().props.circles).toMatchObject([getPointAt(0)]);
  });

  it('leaves a way to turn location on', async () => {
    const { device } = await openEditorWithLocationOff();
    await pressMap(OFFICE_CENTER);

    await pressControl('button', 'Turn on location');

    expect(device.permissions.openedScreens).toEqual(['location']);
  });
});

describe('the phone’s position', () => {
  it('is replaced by the world view when location is denied', async () => {
    await openEditor(WITHOUT_LOCATION);

    expect(getMap().props.bounds).toBeNull();
  });

  it('becomes the centre after "Use my location" obtains the permission', async () => {
    const { device } = await openEditor(WITHOUT_LOCATION);
    device.permissions.respondToScreen = () => device.setPermission('foregroundLocation', true);

    await pressControl('button', 'Use my location');

    expect(getMap().props.circles).toMatchObject([getPointAt(0)]);
  });

  it('leads to the system setting when location is off', async () => {
    const app = await openEditorWithLocationOff();

    await pressControl('button', 'Turn on');

    expect(app.device.permissions.openedScreens).toEqual(['location']);
  });

  it('is reported as not found when no fix arrives', async () => {
    await openEditor({ position: undefined });

    await pressControl('button', 'Use my location');

    expect(screen.getByText('Couldn’t find your position')).toBeOnTheScreen();
  });

  it('is marked as rough when its accuracy exceeds the radius', async () => {
    await openEditor({ position: { ...OFFICE_CENTER, accuracyM: 900 } });

    await pressControl('button', 'Use my location');

    expect(screen.getByText('Rough position')).toBeOnTheScreen();
  });

  it('is not requested again after a service change', async () => {
    const app = await openEditor();
    const { requestCount } = app.device.location;

    await act(() => app.services.automation.setManualMode('vibrate'));

    expect(app.device.location.requestCount).toBe(requestCount);
  });
});

describe('the radius', () => {
  it('follows the slider in the circle and in the text field', async () => {
    await openEditor();
    await pressMap(OFFICE_CENTER);

    await fireEventAsync(screen.getByLabelText('Radius'), 'valueChange', 800);

    expect(getMap().props.circles).toMatchObject([{ radiusM: 800 }]);
    expect(screen.getByLabelText('Radius in metres')).toHaveDisplayValue('800');
  });

  it('widens the camera so that the circle stays in view', async () => {
    await openEditor();
    await pressMap(OFFICE_CENTER);

    await fillField('Radius in metres', '2000');

    expect(getMap().props.bounds.northEast.lng).toBeGreaterThan(getPointAt(2000).lng);
  });
});

describe('without a map', () => {
  async function openEditorWithStalledMap(): Promise<ZoneMapProps | undefined> {
    const StalledMap = jest.fn((_props: ZoneMapProps) => null);
    await renderApp({ MapComponent: StalledMap });
    await openNewZone('Location');
    await act(() => jest.advanceTimersByTimeAsync(10 * SECOND_MS));
    return StalledMap.mock.lastCall?.[0];
  }

  it('saves a zone at the current position while offline', async () => {
    const app = await createTestApp({ position: INSIDE_POSITION });
    app.device.system.hasInternet = false;
    await renderApp({ app });
    await openNewZone('Location');
    await screen.findByText('Map unavailable offline');

    await pressControl('button', 'Use my location');
    await fillField('Zone name', 'Office');
    await pressControl('button', 'Save zone');

    expect(app.services.zones.listZones()).toMatchObject([getPointAt(0)]);
  });

  it('shows the notice in a build that has no map', async () => {
    await renderApp({ MapComponent: null });

    await openNewZone('Location');

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  });

  it('shows the notice when no tiles load in 10 s', async () => {
    await openEditorWithStalledMap();

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  });

  it('clears the notice when the tiles load late', async () => {
    const mapProps = await openEditorWithStalledMap();

    await act(async () => mapProps?.onLoad());

    expect(screen.queryByText('Map unavailable offline')).toBeNull();
  });
});
