// Renders assets/artwork/*.svg to assets/images/*.png. Run it after changing the artwork.

import { chromium, type Browser } from '@playwright/test';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { findChromium } from './chromium';

interface ImageOptions {
  source?: string;
  width?: number;
  height?: number;
  viewBox?: string;
  colorScheme?: 'light' | 'dark';
  css?: string;
}

const ASSETS_DIRECTORY = resolve(__dirname, '../assets');
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';
const CIRCLE_CSS = '#sky, #scenery { clip-path: circle(50%) view-box }';

const IMAGES: Record<string, ImageOptions> = {
  icon: {},
  'icon-dark': { colorScheme: 'dark' },
  'adaptive-background': { viewBox: ADAPTIVE_VIEW_BOX, css: '#scenery { display: none }' },
  'adaptive-foreground': { viewBox: ADAPTIVE_VIEW_BOX, css: '#sky { display: none }' },
  'adaptive-monochrome': { source: 'icon-monochrome.svg' },
  splash: { css: CIRCLE_CSS },
  'splash-dark': { css: CIRCLE_CSS, colorScheme: 'dark' },
  'widget-preview': { source: 'widget-preview.svg', width: 1050, height: 504 },
};

async function renderImage(browser: Browser, name: string, options: ImageOptions): Promise<void> {
  const { source = 'icon.svg', width = 1024, height = 1024, colorScheme } = options;
  const page = await browser.newPage({ viewport: { width, height }, colorScheme });
  await page.goto(pathToFileURL(resolve(ASSETS_DIRECTORY, 'artwork', source)).href);
  await page.evaluate(({ viewBox, css }) => {
    if (viewBox) document.documentElement.setAttribute('viewBox', viewBox);
    if (css) document.querySelector('style')?.append(css);
  }, options);
  const path = resolve(ASSETS_DIRECTORY, 'images', `${name}.png`);
  await page.screenshot({ path, omitBackground: true });
  await page.close();
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const [name, options] of Object.entries(IMAGES)) await renderImage(browser, name, options);
  } finally {
    await browser.close();
  }
}

void renderImages();
