import type { i18n as I18n } from 'i18next';
import type { Engine } from '@/services/engine/engine';
import type { System } from '@/services/system/system';
import type { Stores } from '@/stores/create-stores';

/** The dependencies that the parts of the playback controller share. */
export interface PlaybackContext {
  engine: Engine;
  system: System;
  stores: Stores;
  i18n: I18n;
}
