// Draws the PNG files in assets/ from the SVG files in assets/source/.
import { readFile } from 'node:fs/promises';
import { launchChromium } from './chromium.mjs';

// Android may mask away all but the middle 61% of an adaptive icon.
const IMAGES = [
  { name: 'icon', size: 1024, coinShare: 74, background: 'linear-gradient(#1976D2, #0D47A1)' },
  { name: 'icon-foreground', size: 1024, coinShare: 52 },
  { name: 'icon-monochrome', size: 1024, coinShare: 52, source: 'coin-monochrome' },
  { name: 'splash', size: 1024, coinShare: 100 },
  { name: 'logo', size: 192, coinShare: 100 },
];

const browser = await launchChromium();
for (const { name, size, coinShare, background = 'none', source = 'coin' } of IMAGES) {
  const svg = await readFile(`assets/source/${source}.svg`, 'utf8');
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<!DOCTYPE html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${coinShare}% }
    </style>
    ${svg}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
