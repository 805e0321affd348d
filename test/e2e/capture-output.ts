/** Returns the last 0.68 s that the page sent to its speakers. */
export async function captureOutput(page) {
  const { left, right } = await page.evaluate(() => lullglass.audioHost.captureOutput());
  return { left: Float64Array.from(left), right: Float64Array.from(right) };
}
