import { Random } from '../dsp/random';
import { Birds } from '../environments/birds/birds';
import { Crickets } from '../environments/crickets/crickets';
import { Fan } from '../environments/fan/fan';
import { Fire } from '../environments/fire/fire';
import { Ocean } from '../environments/ocean/ocean';
import { Rain } from '../environments/rain/rain';
import { Water } from '../environments/water/water';
import { Wind } from '../environments/wind/wind';
import { EnvironmentKind } from '../kinds';
import { EnvironmentLayer } from './environment-layer';

// A frequency near the median of each environment's K-weighted spectrum. Tilt and width act around it.
const RAIN_CENTER_HZ: number = 2300;
const WATER_CENTER_HZ: number = 1700;
const WIND_CENTER_HZ: number = 250;
const CRICKETS_CENTER_HZ: number = 4000;
const BIRDS_CENTER_HZ: number = 3300;
const OCEAN_CENTER_HZ: number = 800;
const FIRE_CENTER_HZ: number = 250;
const FAN_CENTER_HZ: number = 550;

/** Creates one generator of every kind, each with its own random stream. */
export function createEnvironmentLayers(sampleRate: number, random: Random): EnvironmentLayer[] {
  return [
    new EnvironmentLayer(EnvironmentKind.Rain, new Rain(sampleRate, random.createStream()), RAIN_CENTER_HZ, sampleRate),
    new EnvironmentLayer(
      EnvironmentKind.Water,
      new Water(sampleRate, random.createStream()),
      WATER_CENTER_HZ,
      sampleRate,
    ),
    new EnvironmentLayer(EnvironmentKind.Wind, new Wind(sampleRate, random.createStream()), WIND_CENTER_HZ, sampleRate),
    new EnvironmentLayer(
      EnvironmentKind.Crickets,
      new Crickets(sampleRate, random.createStream()),
      CRICKETS_CENTER_HZ,
      sampleRate,
    ),
    new EnvironmentLayer(
      EnvironmentKind.Birds,
      new Birds(sampleRate, random.createStream()),
      BIRDS_CENTER_HZ,
      sampleRate,
    ),
    new EnvironmentLayer(
      EnvironmentKind.Ocean,
      new Ocean(sampleRate, random.createStream()),
      OCEAN_CENTER_HZ,
      sampleRate,
    ),
    new EnvironmentLayer(EnvironmentKind.Fire, new Fire(sampleRate, random.createStream()), FIRE_CENTER_HZ, sampleRate),
    new EnvironmentLayer(EnvironmentKind.Fan, new Fan(sampleRate, random.createStream()), FAN_CENTER_HZ, sampleRate),
  ];
}
