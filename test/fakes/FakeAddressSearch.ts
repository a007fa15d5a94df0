import type { AddressResult, AddressSearch } from '@/device/AddressSearch';

const FIXED_RESULTS: AddressResult[] = [
  {
    kind: 'town',
    label: 'Utrecht',
    description: 'Utrecht, Netherlands',
    lat: 52.0908,
    lng: 5.1222,
  },
  {
    kind: 'town',
    label: 'San Antonio',
    description: 'Texas, United States',
    lat: 29.4241,
    lng: -98.4936,
  },
  {
    kind: 'town',
    label: 'San Diego',
    description: 'California, United States',
    lat: 32.7157,
    lng: -117.1647,
  },
  {
    kind: 'town',
    label: 'San Francisco',
    description: 'California, United States',
    lat: 37.7749,
    lng: -122.4194,
  },
  {
    kind: 'airport',
    label: 'San Francisco International Airport',
    description: 'California, United States',
    lat: 37.619,
    lng: -122.375,
  },
  {
    kind: 'coordinates',
    label: '52.0946, 5.1236',
    description: 'Exact point',
    lat: 52.0946,
    lng: 5.1236,
  },
];

export class FakeAddressSearch implements AddressSearch {
  async search(query: string): Promise<AddressResult[]> {
    const prefix = query.trim().toLowerCase();
    if (prefix === '') return [];
    return FIXED_RESULTS.filter((result) => result.label.toLowerCase().startsWith(prefix));
  }
}
