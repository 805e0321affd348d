/** Longer than a sheet's or a toast's entering animation. */
const TRANSITION_MS = 450;
/** The scroll distance between two captures, relative to the height of the scroll view. */
const SCROLL_FRACTION = 0.75;
const MAX_PAGE_COUNT = 5;

/** Runs in the page. Scrolls the scroll view at the center of the window, and returns whether its offset changed. */
function scrollCentralView(heightFraction) {
  const scrollView = document
    .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
    .find((element) => getComputedStyle(element).overflowY === 'auto' || element.ariaModal === 'true');
  if (!scrollView) return false;
  const previousOffset = scrollView.scrollTop;
  scrollView.scrollTop += scrollView.clientHeight * heightFraction;
  return scrollView.scrollTop !== previousOffset;
}

/** Operates the app in any language, and writes screenshots to `outputDirectory`. */
export function createAppDriver(page, outputDirectory) {
  async function captureScreen(name) {
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({ path: `${outputDirectory}/${name}.png` });
  }

  /** Captures a scrolling screen or sheet as `name`, `name-page-2` and so on, then scrolls back to its start. */
  async function capturePages(name) {
    await page.evaluate(scrollCentralView, -MAX_PAGE_COUNT);
    await captureScreen(name);
    for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
      if (!(await page.evaluate(scrollCentralView, SCROLL_FRACTION))) break;
      await captureScreen(`${name}-page-${pageNumber}`);
    }
    await page.evaluate(scrollCentralView, -MAX_PAGE_COUNT);
  }

  /** Locates a control by the catalog key of its label. */
  async function findControl(role, labelKey, placeholders = {}) {
    const name = await page.evaluate((args) => lullglass.runtime.i18n.t(...args), [labelKey, placeholders]);
    // A sheet follows its screen in the document.
    return page.getByRole(role, { name, exact: true }).last();
  }

  async function pressControl(role, labelKey, placeholders = {}) {
    await (await findControl(role, labelKey, placeholders)).click();
  }

  function callStore(storeName, actionName, ...args) {
    return page.evaluate(
      ([store, action, values]) => lullglass.runtime.stores[store].getState()[action](...values),
      [storeName, actionName, args],
    );
  }

  function setStoreState(storeName, state) {
    return page.evaluate(([store, changes]) => lullglass.runtime.stores[store].setState(changes), [storeName, state]);
  }

  /** Closes the toast and every screen above the tabs, then opens `path`. */
  async function openScreen(path) {
    await callStore('toast', 'dismissToast');
    await page.evaluate(() => lullglass.router.canDismiss() && lullglass.router.dismissAll());
    await page.getByRole('tablist').waitFor();
    await page.evaluate((href) => lullglass.router.navigate(href), path);
  }

  async function closeSheet() {
    await pressControl('button', 'common.close');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  return {
    page,
    captureScreen,
    capturePages,
    findControl,
    pressControl,
    callStore,
    setStoreState,
    openScreen,
    closeSheet,
  };
}
