import { CricketSpecies, FIELD_CRICKET, TREE_CRICKET, TRILLING_CRICKET } from './cricket-species';

/** The location around which one cricket sings. */
export class CricketSite {
  species: CricketSpecies = FIELD_CRICKET;
  distanceMeters: number = 0;
  pan: number = 0;
}

/** In the order in which they are occupied as the amount rises. */
export const CRICKET_SITES: CricketSite[] = [
  { species: FIELD_CRICKET, distanceMeters: 7, pan: 0.5 },
  { species: FIELD_CRICKET, distanceMeters: 10, pan: -0.7 },
  { species: TREE_CRICKET, distanceMeters: 13, pan: -0.4 },
  { species: FIELD_CRICKET, distanceMeters: 17, pan: 0.9 },
  { species: TRILLING_CRICKET, distanceMeters: 16, pan: 0.7 },
  { species: FIELD_CRICKET, distanceMeters: 11, pan: -0.9 },
  { species: TREE_CRICKET, distanceMeters: 9, pan: 0.8 },
];
