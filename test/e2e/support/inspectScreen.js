import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {PHONE, TABLET} from './browser.js';

const LARGE_TEXT = 1.3;

// On Android a list scrolls under a screen reader without being focusable.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

const LOOKS = {
  '1-light': {},
  '2-dark-korean': {colorScheme: 'dark', language: 'ko'},
  '3-large-text': {textScale: LARGE_TEXT},
  '4-tablet': {viewport: TABLET},
};

// The browser has no system font scale, so this does to each text what Android would.
const scaleText = (scale) => {
  const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')];
  const sizes = texts.map((text) => getComputedStyle(text)).map((style) => ({...style}));
  texts.forEach((text, i) => {
    if (sizes[i].fontFamily.includes('Ionicons')) return;
    text.dataset.size ??= text.style.fontSize;
    text.style.fontSize = scale ? `${parseFloat(sizes[i].fontSize) * scale}px` : text.dataset.size;
    if (!scale) delete text.dataset.size;
  });
};

const settle = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 12; frame += 1) await new Promise(requestAnimationFrame);
  });

export const wear = async (page, {colorScheme = 'light', language = 'en', viewport = PHONE}) => {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(viewport);
  await page.evaluate((chosen) => window.setLanguage(chosen).then(() => {}), language);
  await settle(page);
};

// Under a second sheet, react-native-web takes the first one's role and leaves its aria-modal.
const isCoveredSheet = ({html}) => /^<div [^>]*aria-modal/.test(html);

const seriousFaults = async (page) => {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes
        .filter((node) => !isCoveredSheet(node))
        .map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    );
};

/**
 * Fails if an accessibility scan of the screen finds anything serious. With SHOTS=folder it also
 * saves the screen in each look, and scans each.
 */
export const inspectScreen = async (page, name) => {
  expect.soft(await seriousFaults(page), `accessibility of ${name}`).toEqual([]);
  if (!process.env.SHOTS) return;
  for (const [lookName, look] of Object.entries(LOOKS)) {
    await wear(page, look);
    if (look.textScale) await page.evaluate(scaleText, look.textScale).then(() => settle(page));
    await page.screenshot({path: join(process.env.SHOTS, `${name}.${lookName}.png`)});
    if (look.textScale) await page.evaluate(scaleText, null);
    if (look.colorScheme) expect.soft(await seriousFaults(page), `${name} in dark`).toEqual([]);
  }
  await wear(page, {});
};
