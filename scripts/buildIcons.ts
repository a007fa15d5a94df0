import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

type Icon = {
  name: string;
  sizePx: number;
  /** Width of the mark's view box as a fraction of the image width. */
  markScale: number;
  markFill: string;
  backgroundFill: string;
};

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');
const MARK_SVG = readFileSync(path.join(ICON_DIRECTORY, 'mark.svg'), 'utf8');

const WHITE = '#ffffff';
const LIGHT_VIOLET = '#a78bfa';
const VIOLET_GRADIENT = 'url(#violet)';

// The mark is 22 of 24 units wide, so this draws it 51 dp wide on the 108 dp adaptive layer,
// inside the 66 dp safe zone.
const ADAPTIVE_LAYER = { sizePx: 1024, markScale: 0.52, markFill: WHITE, backgroundFill: 'none' };
// The splash screen's background colour is set in app.config.ts.
const SPLASH_IMAGE = { sizePx: 1024, markScale: 1, backgroundFill: 'none' };

const ICONS: Icon[] = [
  { name: 'icon', sizePx: 1024, markScale: 0.74, markFill: WHITE, backgroundFill: VIOLET_GRADIENT },
  { name: 'notification', sizePx: 96, markScale: 1, markFill: WHITE, backgroundFill: 'none' },
  { ...ADAPTIVE_LAYER, name: 'adaptive-foreground' },
  { ...ADAPTIVE_LAYER, name: 'adaptive-monochrome' },
  {
    ...ADAPTIVE_LAYER,
    name: 'adaptive-background',
    markFill: 'none',
    backgroundFill: VIOLET_GRADIENT,
  },
  { ...SPLASH_IMAGE, name: 'splash-light', markFill: VIOLET_GRADIENT },
  { ...SPLASH_IMAGE, name: 'splash-dark', markFill: LIGHT_VIOLET },
];

function createIconSvg({ sizePx, markScale, markFill, backgroundFill }: Icon): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 24 24">
      <linearGradient id="violet" x2="1" y2="1">
        <stop offset="0.15" stop-color="#8250f0" />
        <stop offset="0.85" stop-color="#6d28d9" />
      </linearGradient>
      <mask id="mark">
        <g transform="translate(12 12) scale(${markScale}) translate(-12 -12)">${MARK_SVG}</g>
      </mask>
      <rect width="24" height="24" fill="${backgroundFill}" />
      <rect width="24" height="24" fill="${markFill}" mask="url(#mark)" />
    </svg>`;
}

for (const icon of ICONS) {
  const png = new Resvg(createIconSvg(icon)).render().asPng();
  writeFileSync(path.join(ICON_DIRECTORY, `${icon.name}.png`), png);
}
