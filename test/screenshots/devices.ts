/** Window sizes in points, with the safe-area insets of an iPhone SE, an iPhone 14 and an iPad Air. */
export const DEVICES = [
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
];
