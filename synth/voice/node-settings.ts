import { EnvironmentKind, MotionKind } from '../kinds';
import { getNodeParameterIndex, NodeParameter } from '../parameter-layout';
import { decodeEnum, decodeFlag, decodeSerial } from '../parameter-values';
import * as ranges from '../ranges';

/** The clamped parameters of one node slot. */
export class NodeSettings {
  serial: number = 0;
  tilt: number = 0;
  level: number = 0;
  width: number = 0;
  color: number = 0;
  isNoiseOn: boolean = false;
  environment: EnvironmentKind = EnvironmentKind.None;
  environmentAmount: number = 0;
  environmentPosition: number = 0;
  environmentRestlessness: number = 0;
  environmentMix: number = 0;
  motion: MotionKind = MotionKind.None;
  motionPeriodSeconds: number = 0;
  azimuthDegrees: number = 0;
  distance: number = 0;

  readSlot(parameters: Float64Array, slotIndex: i32): void {
    const offset: i32 = getNodeParameterIndex(slotIndex, NodeParameter.Serial);
    this.serial = decodeSerial(parameters[offset + NodeParameter.Serial]);
    this.tilt = ranges.TILT_RANGE.clampValue(parameters[offset + NodeParameter.Tilt]);
    this.level = ranges.LEVEL_RANGE.clampValue(parameters[offset + NodeParameter.Level]);
    this.width = ranges.WIDTH_RANGE.clampValue(parameters[offset + NodeParameter.Width]);
    this.color = ranges.COLOR_RANGE.clampValue(parameters[offset + NodeParameter.Color]);
    this.isNoiseOn = decodeFlag(parameters[offset + NodeParameter.NoiseOn]);
    this.environment = decodeEnum(parameters[offset + NodeParameter.Environment], EnvironmentKind.Fan);
    this.environmentAmount = ranges.ENVIRONMENT_AMOUNT_RANGE.clampValue(
      parameters[offset + NodeParameter.EnvironmentAmount],
    );
    this.environmentPosition = ranges.ENVIRONMENT_POSITION_RANGE.clampValue(
      parameters[offset + NodeParameter.EnvironmentPosition],
    );
    this.environmentRestlessness = ranges.ENVIRONMENT_RESTLESSNESS_RANGE.clampValue(
      parameters[offset + NodeParameter.EnvironmentRestlessness],
    );
    this.environmentMix = ranges.ENVIRONMENT_MIX_RANGE.clampValue(parameters[offset + NodeParameter.EnvironmentMix]);
    this.motion = decodeEnum(parameters[offset + NodeParameter.Motion], MotionKind.Orbit);
    this.motionPeriodSeconds = ranges.MOTION_PERIOD_SECONDS_RANGE.clampValue(
      parameters[offset + NodeParameter.MotionPeriodSeconds],
    );
    this.azimuthDegrees = ranges.AZIMUTH_DEGREES_RANGE.clampValue(parameters[offset + NodeParameter.AzimuthDegrees]);
    this.distance = ranges.DISTANCE_RANGE.clampValue(parameters[offset + NodeParameter.Distance]);
  }
}
