import { chromium } from '@playwright/test';
import { THEMES } from '@/constants/themes';
import { getChromiumLaunchOptions } from './chromium';

const IMAGE_SIZE = 1024;
const { background, primary, accent, text } = THEMES.plum.dark;

const DEFINITIONS = `
  <radialGradient id="night" cy="0.4" r="0.8"><stop stop-color="#2c1856"/><stop offset="1" stop-color="${background}"/></radialGradient>
  <radialGradient id="glow"><stop offset="0.55" stop-color="${primary}" stop-opacity="0.34"/><stop offset="0.78" stop-color="#b278ff" stop-opacity="0.1"/><stop offset="1" stop-color="#b278ff" stop-opacity="0"/></radialGradient>
  <radialGradient id="body"><stop offset="0.3" stop-color="#2a1450" stop-opacity="0.85"/><stop offset="0.75" stop-color="#7a3a9c" stop-opacity="0.7"/><stop offset="1" stop-color="${primary}" stop-opacity="0.85"/></radialGradient>
  <linearGradient id="rim" x2="1" y2="1"><stop stop-color="#fff"/><stop offset="0.5" stop-color="${primary}"/><stop offset="1" stop-color="${accent}"/></linearGradient>
  <linearGradient id="highlight" x2="0" y2="1"><stop stop-color="#fff" stop-opacity="0.8"/><stop offset="1" stop-color="#fff" stop-opacity="0.04"/></linearGradient>
  <radialGradient id="caustic"><stop stop-color="${accent}" stop-opacity="0.8"/><stop offset="1" stop-color="${accent}" stop-opacity="0"/></radialGradient>`;

// The shapes are drawn around a sphere of radius 100.
const HIGHLIGHT = 'cy="-72" rx="34" ry="13" transform="rotate(-38)"';
const CRESCENT = 'd="M-6 -41A42 42 0 1 0 41 9A35 35 0 0 1 -6 -41Z" stroke-width="3" stroke-linejoin="round"';

const GLASS_SPHERE = `
  <circle r="155" fill="url(#glow)"/>
  <circle r="100" fill="url(#body)" stroke="url(#rim)" stroke-width="3"/>
  <ellipse cy="70" rx="52" ry="24" transform="rotate(-38)" fill="url(#caustic)"/>
  <ellipse ${HIGHLIGHT} fill="url(#highlight)"/>
  <path ${CRESCENT} fill="${text}" stroke="${text}"/>`;

const MONOCHROME_SPHERE = `
  <circle r="96" fill="none" stroke="#fff" stroke-width="9"/>
  <path d="M-68 -24A72 72 0 0 1 -20 -69" fill="none" stroke="#fff" stroke-width="9" stroke-linecap="round"/>
  <path ${CRESCENT} fill="#fff" stroke="#fff"/>`;

/** `extent` is half the image's side. Android masks an adaptive icon to its central two thirds. */
const IMAGES = [
  {
    name: 'icon',
    extent: 145,
    shapes: `<rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#night)"/>${GLASS_SPHERE}`,
  },
  { name: 'adaptive-icon', extent: 210, shapes: GLASS_SPHERE },
  { name: 'monochrome-icon', extent: 230, shapes: MONOCHROME_SPHERE },
  { name: 'splash-icon', extent: 160, shapes: GLASS_SPHERE },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, extent, shapes } of IMAGES) {
    const viewBox = [-extent, -extent, 2 * extent, 2 * extent].join(' ');
    await page.setContent(
      `<svg style="position:fixed;inset:0" viewBox="${viewBox}"><defs>${DEFINITIONS}</defs>${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
