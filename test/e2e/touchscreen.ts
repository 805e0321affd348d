const MOVE_STEP_COUNT = 8;

/** Returns a multi-touch driver for `page`. Playwright's own touchscreen can only tap. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  let fingerPoints = [];

  function dispatchTouch(type, points) {
    fingerPoints = points;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  return {
    pressFingers: (...points) => dispatchTouch('touchStart', points),
    liftFingers: () => dispatchTouch('touchEnd', []),

    /** Moves each pressed finger by its offset. */
    async moveFingers(...offsets) {
      for (let step = 0; step < MOVE_STEP_COUNT; step++) {
        const points = fingerPoints.map(({ x, y }, index) => ({
          x: x + offsets[index].x / MOVE_STEP_COUNT,
          y: y + offsets[index].y / MOVE_STEP_COUNT,
        }));
        await dispatchTouch('touchMove', points);
      }
    },
  };
}

/** Returns the center of `locator` once it has stopped moving. */
export async function getCenter(locator) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
