import { BirdSpecies } from './song-grammar';
import { BLACKBIRD } from './species/blackbird';
import { CHAFFINCH } from './species/chaffinch';
import { CHIFFCHAFF } from './species/chiffchaff';
import { GREAT_TIT } from './species/great-tit';
import { HOUSE_SPARROW } from './species/house-sparrow';
import { ROBIN } from './species/robin';
import { SONG_THRUSH } from './species/song-thrush';
import { WILLOW_WARBLER } from './species/willow-warbler';
import { WOOD_PIGEON } from './species/wood-pigeon';

/** The part of the woodland in which one bird sings at a time. */
export class Territory {
  species: BirdSpecies[] = [];
  distanceMeters: number = 0;
  /** The mean silence between songs at amount 0.5. */
  restSeconds: number = 0;
  /** The index of the territory whose singer may reply to this one. */
  rivalIndex: i32 = 0;
}

export const TERRITORIES: Territory[] = [
  { species: [ROBIN, WILLOW_WARBLER], distanceMeters: 15, restSeconds: 9, rivalIndex: 3 },
  { species: [BLACKBIRD], distanceMeters: 18, restSeconds: 9, rivalIndex: 4 },
  { species: [CHAFFINCH, GREAT_TIT, SONG_THRUSH], distanceMeters: 17, restSeconds: 10, rivalIndex: 0 },
  { species: [CHAFFINCH, ROBIN, WILLOW_WARBLER], distanceMeters: 40, restSeconds: 5, rivalIndex: 2 },
  { species: [BLACKBIRD, GREAT_TIT, SONG_THRUSH], distanceMeters: 60, restSeconds: 4, rivalIndex: 1 },
  { species: [CHIFFCHAFF, HOUSE_SPARROW], distanceMeters: 21, restSeconds: 4, rivalIndex: 3 },
  { species: [WOOD_PIGEON], distanceMeters: 60, restSeconds: 70, rivalIndex: 4 },
];
