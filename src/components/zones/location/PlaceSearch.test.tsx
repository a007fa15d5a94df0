import type { TestApp } from '@test/createTestApp';
import { pressControl, renderApp } from '@test/renderApp';
import { fillField, getMap, openNewZone, pressHardwareBack } from '@test/zoneScreens';
import { screen } from '@testing-library/react-native';

let app: TestApp;

async function searchPlaces(query: string): Promise<void> {
  await pressControl('button', /^Search/);
  await fillField('Town or coordinates', query);
}

beforeEach(async () => {
  app = await renderApp();
  await openNewZone('Location');
});

describe('place search', () => {
  it('places the centre on the selected result', async () => {
    await searchPlaces('san');

    await pressControl('button', 'San Diego');

    expect(getMap().props.circles).toMatchObject([{ lat: 32.7157, lng: -117.1647 }]);
  });

  it('asks for the exact spot after a town is selected', async () => {
    await searchPlaces('san');

    await pressControl('button', 'San Diego');

    expect(screen.getByText('Now tap the exact spot')).toBeOnTheScreen();
  });

  it('treats pasted coordinates as exact', async () => {
    await searchPlaces('52.0946, 5.1236');

    await pressControl('button', '52.0946, 5.1236');

    expect(screen.queryByText('Now tap the exact spot')).toBeNull();
  });

  it('credits the data sources with the results', async () => {
    await searchPlaces('san');

    expect(screen.getByText(/GeoNames \(geonames.org\), CC BY 4.0/)).toBeOnTheScreen();
  });

  it('says what works instead when nothing matches', async () => {
    await searchPlaces('12 Station Road');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
    expect(screen.getByText('Coordinates from a map app')).toBeOnTheScreen();
  });

  it('searches again on "Try again" after a failure', async () => {
    jest.spyOn(app.device.addressSearch, 'search').mockRejectedValueOnce(new Error('Disk is full'));
    await searchPlaces('san');

    await pressControl('button', 'Try again');

    expect(screen.getByText('San Diego')).toBeOnTheScreen();
  });

  it('returns to the unchanged form on hardware back', async () => {
    await fillField('Zone name', 'Office');
    await searchPlaces('san');

    await pressHardwareBack();

    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Office');
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });
});
