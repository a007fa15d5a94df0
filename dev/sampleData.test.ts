import { createTestApp, type TestApp } from '@test/createTestApp';

import { EVENT_CAUSES } from '@/domain/activity';

import { loadMaximumZones, loadSampleData, loadUsualData } from './sampleData';

describe('loadSampleData', () => {
  it('logs an event for every cause', async () => {
    const app = await createTestApp();

    await loadSampleData(app.device);

    const causes = app.services.activity.listEvents().map((event) => event.cause);
    expect(new Set(causes)).toEqual(new Set(EVENT_CAUSES));
  });
});

describe('loadMaximumZones', () => {
  it('saves 100 zones with 40-character names', async () => {
    const app = await createTestApp();

    await loadMaximumZones(app.device);

    const nameLengths = app.services.zones.listZones().map((zone) => zone.name.length);
    expect(nameLengths).toEqual(Array(100).fill(40));
  });
});

describe('loadUsualData', () => {
  let app: TestApp;

  beforeAll(async () => {
    app = await createTestApp();
    await loadUsualData(app.device);
  });

  it('saves 5 zones', () => {
    expect(app.services.zones.listZones()).toHaveLength(5);
  });

  it('saves 5 contacts', () => {
    expect(app.services.contacts.listContacts()).toHaveLength(5);
  });

  it('logs 50 events', () => {
    expect(app.services.activity.listEvents()).toHaveLength(50);
  });
});
