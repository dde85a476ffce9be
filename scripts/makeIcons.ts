// Draws the launcher icon, its adaptive foreground and the README's banner from assets/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../support/browser/chromium';

const COLOR = '#5B45A8';
const mark = readFileSync('assets/icon.svg', 'utf8');
// The adaptive foreground has a margin that a plain icon does not need.
const closeUp = mark.replace('0 0 108 108', '18 17 72 72');

const PICTURES = [
  { path: 'assets/icon-foreground.png', width: 1024, height: 1024, html: mark },
  {
    path: 'assets/icon.png',
    width: 1024,
    height: 1024,
    html: `<div style="background:${COLOR};border-radius:22%">${closeUp}</div>`,
  },
  {
    path: 'screenshots/banner.png',
    width: 1024,
    height: 200,
    html: `<div style="background:${COLOR};color:#fff;height:200px;display:flex;align-items:center;justify-content:center;font:24px Roboto,sans-serif">
      <div style="width:190px">${closeUp}</div><div><b style="font-size:48px">Apk Package Inspector</b><br>See what is in a package. Offline.</div></div>`,
  },
];

async function main() {
  const browser = await chromium.launch(launchOptions());
  for (const { path, width, height, html } of PICTURES) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`<style>body{margin:0}svg{display:block}</style>${html}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
