import type { Coordinates } from '@/domain/geometry';

export type Area = {
  description: string;
  /** The space-separated search words that can follow a place name, most specific first. */
  keywords: string;
};

export type SearchName = {
  words: string[];
  /** Logarithmic: 10 points equal a tenfold population. */
  score: number;
};

export type Place = Coordinates & {
  name: string;
  isAirport: boolean;
  area: Area;
  searchNames: SearchName[];
};
