/** The power of one kind of sound on each side, summed over all waves. */
export class StereoPower {
  left: number = 0;
  right: number = 0;

  resetPower(amplitude: number): void {
    this.left = amplitude * amplitude;
    this.right = this.left;
  }

  /** `pan` runs from -1, right, to 1, left. */
  addSource(amplitude: number, pan: number): void {
    const power: number = amplitude * amplitude;
    this.left += power * (1 + pan);
    this.right += power * (1 - pan);
  }

  getMeanAmplitude(): number {
    return Math.sqrt(0.5 * (this.left + this.right));
  }
}

/** The power of each stage of the waves. A wave of height 1 peaks at power 1 in each. */
export class SurfLevels {
  readonly swell: StereoPower = new StereoPower();
  readonly breaking: StereoPower = new StereoPower();
  readonly foam: StereoPower = new StereoPower();
  readonly backwash: StereoPower = new StereoPower();
}
