import { FULL_MIX, LONGEST_NAME, playMix, TYPICAL_MIX } from '../mixes';

async function captureNodeList(app, name) {
  await app.pressControl('button', 'pad.showList');
  await app.capturePages(name);
  await app.pressControl('button', 'pad.showPad');
}

async function captureDrag(app) {
  const { x, y, width, height } = await (await app.findControl('slider', 'environments.wind')).boundingBox();
  await app.page.mouse.move(x + width / 2, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x, y, { steps: 2 });
  await app.captureScreen('pad-dragging');
  await app.page.mouse.up();
}

export async function capturePad(app) {
  await app.openScreen('/');
  await app.captureScreen('pad-empty');
  await captureNodeList(app, 'pad-list-empty');

  await playMix(app, TYPICAL_MIX, 'Cabin in the rain');
  await app.captureScreen('pad-playing');
  await captureDrag(app);

  await playMix(app, FULL_MIX, LONGEST_NAME);
  await app.setStoreState('mix', { isModified: true });
  await app.captureScreen('pad-full');
  await captureNodeList(app, 'pad-list-full');
}

export async function captureNodeEditor(app) {
  const nodeId = await app.callStore('mix', 'addNode', FULL_MIX.nodes[0]);
  await app.openScreen(`/node/${nodeId}`);
  await app.capturePages('editor-rain');

  await app.callStore('mix', 'updateNode', nodeId, { env: 'none', motion: 'none', color: 1 });
  await app.captureScreen('editor-noise');

  await app.callStore('mix', 'updateNode', nodeId, { noiseOn: false });
  await app.captureScreen('editor-silent');

  await app.callStore('mix', 'removeNode', nodeId);
  await app.captureScreen('editor-missing');
}
