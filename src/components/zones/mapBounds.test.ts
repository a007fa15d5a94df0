import { getPointAt, OFFICE_CENTER } from '@test/fixtures';

import type { MapCircle } from '@/device/ZoneMap';

import { getCircleBounds, groupByArea } from './mapBounds';

function createCircleAt(distanceM: number): MapCircle {
  return {
    id: `${distanceM}`,
    ...getPointAt(distanceM),
    radiusM: 100,
    mode: 'silent',
    isEnabled: true,
  };
}

describe('getCircleBounds', () => {
  it('extends by the radius and the margin beyond the outermost centres', () => {
    const bounds = getCircleBounds([createCircleAt(200), createCircleAt(1000)], 50);

    expect(bounds.southWest.lng).toBeCloseTo(getPointAt(50).lng, 4);
    expect(bounds.northEast.lng).toBeCloseTo(getPointAt(1150).lng, 4);
  });
});

describe('groupByArea', () => {
  it('separates a distant circle', () => {
    const circles = [0, 800, 300_000].map(createCircleAt);

    const areas = groupByArea(circles, null);

    expect(areas.map((area) => area.length)).toEqual([2, 1]);
  });

  it('puts the area nearest to origin first', () => {
    const circles = [300_000, 800, 0].map(createCircleAt);

    const areas = groupByArea(circles, OFFICE_CENTER);

    expect(areas).toMatchObject([[{ id: '0' }, { id: '800' }], [{ id: '300000' }]]);
  });

  it('splits a crowded area', () => {
    const circles = Array.from({ length: 20 }, (_, index) => createCircleAt(index * 100));

    const areas = groupByArea(circles, null);

    expect(areas.map((area) => area.length)).toEqual([9, 9, 2]);
  });
});
