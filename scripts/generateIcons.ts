// Renders the app icons and the splash image from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { flavors } from '@catppuccin/palette';
import { chromium } from '@playwright/test';

import { launchOptions } from '@/e2e/support/browserOptions';

const IMAGE_SIZE = 1024;
const PEACH = flavors.mocha.colors.peach.hex;

interface IconStyle {
  background: string;
  /** Percentages of the image's size. */
  markSize: number;
  cornerRadius: number;
}

const STYLES_BY_OUTPUT_PATH: Record<string, IconStyle> = {
  'assets/icon.png': { background: PEACH, markSize: 72, cornerRadius: 0 },
  // Android's launcher masks guarantee only a central circle of 61% of the image.
  'assets/adaptive-icon.png': { background: 'transparent', markSize: 48, cornerRadius: 0 },
  'assets/splash-icon.png': { background: PEACH, markSize: 72, cornerRadius: 24 },
};

function createIconHtml(
  markSvg: string,
  { background, markSize, cornerRadius }: IconStyle,
): string {
  return `<!doctype html>
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { background: ${background}; border-radius: ${cornerRadius}%; }
      svg { width: ${markSize}%; }
    </style>
    <div>${markSvg}</div>`;
}

async function main(): Promise<void> {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [outputPath, style] of Object.entries(STYLES_BY_OUTPUT_PATH)) {
    await page.setContent(createIconHtml(markSvg, style));
    await page.screenshot({ path: outputPath, omitBackground: true });
    console.log(`Wrote ${outputPath}`);
  }
  await browser.close();
}

void main();
