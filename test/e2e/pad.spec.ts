import { expect, test } from '@playwright/test';
import { measureSlopeDbPerOctave } from '../../scripts/audio/spectrum';
import { measureRmsDb } from '../../scripts/audio/statistics';
import { captureOutput } from './capture-output';
import { openApp } from './open-app';
import { createTouchscreen, getCenter } from './touchscreen';

const NODE_POINT = { x: 110, y: 200 };
const POSITION_TOLERANCE = 2;

test.use({ hasTouch: true });

const getNode = (page) => page.getByRole('slider', { name: 'Brown noise' });
const readSettings = (page) => page.evaluate(() => lullglass.runtime.stores.mix.getState().mix.nodes[0]);
const measureLevelDb = async (page) => measureRmsDb((await captureOutput(page)).left);
const measureSlope = async (page) => measureSlopeDbPerOctave((await captureOutput(page)).left);

async function expectNodeAt(page, expected) {
  const measureError = async () => {
    const { x, y } = await getCenter(getNode(page));
    return Math.hypot(x - expected.x, y - expected.y);
  };
  await expect.poll(measureError).toBeLessThan(POSITION_TOLERANCE);
}

/** Drags from `point` by `offset`, and returns the touchscreen with the finger still down. */
async function startDrag(page, point, offset) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers(point);
  await touchscreen.moveFingers(offset);
  return touchscreen;
}

async function dragFrom(page, point, offset) {
  await (await startDrag(page, point, offset)).liftFingers();
}

async function startSound(page) {
  await page.getByRole('button', { name: 'Play', exact: true }).tap();
  await expect.poll(() => measureLevelDb(page)).toBeGreaterThan(-35);
}

/** Counts the changes to the canvas's elements over 30 frames. `attributeFilter` limits them to those attributes. */
function countCanvasChanges(page, attributeFilter = undefined) {
  return page.getByTestId('pad-canvas').evaluate(async (canvas, attributeFilter) => {
    let changeCount = 0;
    const observer = new MutationObserver((records) => {
      changeCount += records.length;
    });
    observer.observe(canvas, { subtree: true, attributes: true, attributeFilter });
    for (let frame = 0; frame < 30; frame++) await new Promise(requestAnimationFrame);
    observer.disconnect();
    return changeCount;
  }, attributeFilter);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.getByTestId('pad-canvas').waitFor();
  await page.touchscreen.tap(NODE_POINT.x, NODE_POINT.y);
  await getCenter(getNode(page));
});

test.describe('gestures', () => {
  test('a tap adds a node under the finger', async ({ page }) => {
    await expectNodeAt(page, NODE_POINT);
  });

  test('a node follows a drag', async ({ page }) => {
    await dragFrom(page, NODE_POINT, { x: 160, y: 200 });
    await expectNodeAt(page, { x: 270, y: 400 });
  });

  test('one Undo reverts a whole drag', async ({ page }) => {
    await dragFrom(page, NODE_POINT, { x: 160, y: 200 });
    await expectNodeAt(page, { x: 270, y: 400 });
    await page.getByRole('button', { name: 'Undo' }).click();
    await expectNodeAt(page, NODE_POINT);
  });

  test('a dragged node keeps its position after a restart', async ({ page }) => {
    await dragFrom(page, NODE_POINT, { x: 160, y: 200 });
    const { level } = await readSettings(page);
    await page.waitForFunction((text) => localStorage.getItem('working-mix')?.includes(text), `"level":${level}`);
    await page.reload();
    await expectNodeAt(page, { x: 270, y: 400 });
  });

  test('a pinch with both fingers outside a node changes only its width', async ({ page }) => {
    const { width: startWidth, ...expectedSettings } = await readSettings(page);
    const touchscreen = await createTouchscreen(page);
    await touchscreen.pressFingers({ x: 110, y: 100 }, { x: 110, y: 300 });
    await touchscreen.moveFingers({ x: 0, y: 60 }, { x: 0, y: -60 });
    await touchscreen.liftFingers();
    const { width, ...settings } = await readSettings(page);
    expect(width).toBeLessThan(startWidth - 0.3);
    expect(settings).toEqual(expectedSettings);
  });

  test('a second finger pinches the node that the first one holds', async ({ page }) => {
    const { width: startWidth } = await readSettings(page);
    await page.touchscreen.tap(250, 380);
    const touchscreen = await startDrag(page, NODE_POINT, { x: 0, y: 80 });
    await touchscreen.pressFingers({ x: 110, y: 280 }, { x: 330, y: 500 });
    await touchscreen.moveFingers({ x: 0, y: 0 }, { x: -120, y: -120 });
    await touchscreen.liftFingers();
    expect((await readSettings(page)).width).toBeLessThan(startWidth - 0.3);
    await expectNodeAt(page, { x: 110, y: 280 });
  });

  test('a long press opens the Node Editor before the finger lifts', async ({ page }) => {
    await (await createTouchscreen(page)).pressFingers(NODE_POINT);
    await expect(page.getByText('Sound 1 of 1')).toBeVisible();
  });

  test('a tap on a node opens the Node Editor and changes nothing', async ({ page }) => {
    const expectedSettings = await readSettings(page);
    await getNode(page).tap();
    await expect(page.getByText('Sound 1 of 1')).toBeVisible();
    expect(await readSettings(page)).toEqual(expectedSettings);
  });
});

test.describe('the output samples', () => {
  test('brighten during a drag to the right', async ({ page }) => {
    await startSound(page);
    const startSlope = await measureSlope(page);
    await startDrag(page, NODE_POINT, { x: 200, y: 0 });
    await expect.poll(() => measureSlope(page)).toBeGreaterThan(startSlope + 3);
  });

  test('quieten during a drag downward', async ({ page }) => {
    await startSound(page);
    await startDrag(page, NODE_POINT, { x: 0, y: 320 });
    await expect.poll(() => measureLevelDb(page)).toBeLessThan(-45);
  });
});

test.describe('animation', () => {
  test('merged nodes move without redrawing their outline', async ({ page }) => {
    await page.touchscreen.tap(NODE_POINT.x + 100, NODE_POINT.y);
    await startSound(page);
    await expect.poll(() => countCanvasChanges(page, ['d'])).toBe(0);
    expect(await countCanvasChanges(page)).toBeGreaterThan(0);
  });

  test('nodes come to rest after a pause', async ({ page }) => {
    await startSound(page);
    await page.getByRole('button', { name: 'Pause' }).tap();
    await expect.poll(() => countCanvasChanges(page)).toBe(0);
  });

  test('nodes come to rest behind another tab', async ({ page }) => {
    await startSound(page);
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await expect.poll(() => countCanvasChanges(page)).toBe(0);
  });

  test.describe('under Reduce Motion', () => {
    test.use({ contextOptions: { reducedMotion: 'reduce' } });

    test('nodes stay still while playing', async ({ page }) => {
      await startSound(page);
      expect(await countCanvasChanges(page)).toBe(0);
    });
  });
});

test.describe('the color dial', () => {
  const getDial = (page) => page.getByRole('slider', { name: 'Noise color' });

  test.beforeEach(({ page }) => getNode(page).tap());

  test('turns without scrolling when its arc is dragged upward', async ({ page }) => {
    const box = await getDial(page).boundingBox();
    await dragFrom(page, { x: box.x + 28, y: box.y + 150 }, { x: box.width / 2 - 28, y: -124 });
    await expect(getDial(page)).toHaveAttribute('aria-valuetext', /^Pink/);
    expect(await getDial(page).boundingBox()).toEqual(box);
  });

  test('scrolls without turning when its middle is dragged upward', async ({ page }) => {
    const box = await getDial(page).boundingBox();
    await dragFrom(page, { x: box.x + box.width / 2, y: box.y + 150 }, { x: 0, y: -124 });
    await expect.poll(async () => (await getDial(page).boundingBox()).y).toBeLessThan(box.y);
    await expect(getDial(page)).toHaveAttribute('aria-valuetext', /^Brown/);
  });
});
