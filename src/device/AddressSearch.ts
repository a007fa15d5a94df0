import type { Coordinates } from '@/domain/geometry';

export type AddressResult = Coordinates & {
  kind: 'town' | 'airport' | 'coordinates';
  /** The place name, such as "Springfield", or the formatted coordinates. */
  label: string;
  /** Distinguishes places of the same name, such as "Illinois, United States". */
  description: string;
};

export interface AddressSearch {
  /** Returns the best matches first. `query` is text as typed, never search syntax. */
  search(query: string): Promise<AddressResult[]>;
}
