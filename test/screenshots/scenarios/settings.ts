async function captureSheet(app, labelKey, name) {
  await app.pressControl('button', labelKey);
  await app.captureScreen(name);
  await app.closeSheet();
}

export async function captureTour(app) {
  await app.openScreen('/tour');
  await app.captureScreen('tour-1');
  for (const cardNumber of [2, 3, 4]) {
    await app.pressControl('button', 'tour.next');
    await app.captureScreen(`tour-${cardNumber}`);
  }
}

export async function captureSettings(app) {
  await app.openScreen('/settings');
  await app.capturePages('settings');

  await app.pressControl('radio', 'settings.themes.amber');
  await app.captureScreen('settings-amber');
  await app.pressControl('radio', 'settings.themes.custom');
  await captureSheet(app, 'settings.accentColor', 'settings-color');
  await app.pressControl('radio', 'settings.themes.plum');

  await captureSheet(app, 'settings.language', 'settings-language');
  await captureSheet(app, 'settings.privacy', 'settings-privacy');
  await captureSheet(app, 'settings.credits', 'settings-credits');
}
