import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { CHROMIUM_ARGS, chromiumPath } from './chromium';

const NO_SKY = '#sky { display: none }';
// Launchers crop an adaptive icon to its middle two thirds.
const ADAPTIVE = `${NO_SKY} #light { scale: 0.667; transform-origin: center }`;

const IMAGES = [
  { file: 'assets/icon.png', size: 1024, style: '' },
  { file: 'assets/adaptive-icon.png', size: 1024, style: ADAPTIVE },
  { file: 'assets/monochrome-icon.png', size: 1024, style: `${ADAPTIVE} #light { fill: white }` },
  { file: 'assets/splash.png', size: 1024, style: NO_SKY },
  { file: 'assets/favicon.png', size: 48, style: '#sky { rx: 22% }' },
];

async function drawIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: chromiumPath(), args: CHROMIUM_ARGS });
  for (const { file, size, style } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } ${style}</style>${svg}`);
    await page.screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
