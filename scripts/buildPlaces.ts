import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createPlacesFile } from './places/createPlacesFile';
import { loadAirports } from './places/loadAirports';
import { loadTowns } from './places/loadTowns';

const OUTPUT_PATH = path.join(__dirname, '../assets/places.db');

async function buildPlaces(): Promise<void> {
  const places = [...loadTowns(), ...loadAirports()];
  const fileBytes = await createPlacesFile(places);
  writeFileSync(OUTPUT_PATH, fileBytes);
  console.log(`Wrote ${places.length} places in ${fileBytes.length} bytes to ${OUTPUT_PATH}`);
}

void buildPlaces();
