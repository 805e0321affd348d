interface NodeFrameStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns a square centered on the canvas's origin, so that a translation positions its center. */
export function getNodeFrameStyle(radius: number): NodeFrameStyle {
  return { position: 'absolute', left: -radius, top: -radius, width: 2 * radius, height: 2 * radius };
}
