import type { DeviceTrigger } from '@/domain/trigger';

const mockAndroid = {
  createAndroidDevice: jest.fn(),
  openAppDatabase: jest.fn(),
  registerBackgroundTasks: jest.fn(),
};
const mockRenderAndroidApp = jest.fn();
const mockMigrate = jest.fn();
const mockCreateServices = jest.fn();
const mockRegisterRootComponent = jest.fn();

jest.mock('@/device/android', () => mockAndroid);
jest.mock('@/device/android/renderAndroidApp', () => ({ renderAndroidApp: mockRenderAndroidApp }));
jest.mock('@/services/createServices', () => ({ createServices: mockCreateServices }));
jest.mock('drizzle-orm/expo-sqlite/migrator', () => ({ migrate: mockMigrate }));
jest.mock('expo', () => ({ registerRootComponent: mockRegisterRootComponent }));

const handleTrigger = jest.fn();

function deliverTrigger(trigger: DeviceTrigger): Promise<void> {
  const [registeredHandler] = mockAndroid.registerBackgroundTasks.mock.lastCall;
  return registeredHandler(trigger);
}

function loadServicesFromUi(): Promise<unknown> {
  const [Root] = mockRegisterRootComponent.mock.lastCall;
  Root();
  const [loadServices] = mockRenderAndroidApp.mock.lastCall;
  return loadServices();
}

async function failFirstLoad(): Promise<void> {
  mockMigrate.mockRejectedValueOnce(new Error('Disk is full'));
  await expect(loadServicesFromUi()).rejects.toThrow('Disk is full');
}

beforeEach(() => {
  jest.clearAllMocks();
  mockAndroid.openAppDatabase.mockReturnValue({});
  mockCreateServices.mockReturnValue({ automation: { handleTrigger } });
  jest.isolateModules(() => jest.requireActual('../../index'));
});

describe('the Android entry', () => {
  it('routes a device trigger to the automation', async () => {
    await deliverTrigger({ type: 'geofenceEnter', geofenceId: 'office' });

    expect(handleTrigger).toHaveBeenCalledWith({ type: 'geofenceEnter', geofenceId: 'office' });
  });

  it('creates the services once for the UI and a concurrent trigger', async () => {
    await Promise.all([loadServicesFromUi(), deliverTrigger({ type: 'boot' })]);

    expect(mockCreateServices).toHaveBeenCalledTimes(1);
  });

  it('creates no services when the migration fails', async () => {
    await failFirstLoad();

    expect(mockCreateServices).not.toHaveBeenCalled();
  });

  it('loads the services on a retry after a failure', async () => {
    await failFirstLoad();

    expect(await loadServicesFromUi()).toEqual({ automation: { handleTrigger } });
  });

  it('reuses the database connection on a retry', async () => {
    await failFirstLoad();

    await loadServicesFromUi();

    expect(mockAndroid.openAppDatabase).toHaveBeenCalledTimes(1);
  });
});
