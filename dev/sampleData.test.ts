import { createTestApp } from '@test/createTestApp';

import { EVENT_CAUSES } from '@/domain/activity';

import { loadMaximumZones, loadSampleData } from './sampleData';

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
