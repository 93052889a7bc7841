// Draws the app's icons into assets/ from the logo that Home shows. Run it after changing the logo.
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { logoShapes, TRIANGLE } from '../../src/screens/theme/logo.ts';
import { PAINT } from '../../src/screens/theme/palette.ts';

const fill = (colour: string, more = ''): string =>
  `<rect width="100" height="100" fill="${colour}" ${more}/>`;

/** Scales about the triangle's optical centre, which lies below the middle of its square. */
const centred = (shapes: string, scale: number): string =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -55)">${shapes}</g>`;

/** A white rim keeps the red edge apart from the blue ground. */
const logo = `<path d="${TRIANGLE.edge}" stroke="white" stroke-width="${TRIANGLE.edgeWidth + 4}" stroke-linejoin="round"/>
  ${logoShapes()}`;

/** Android tints these by their alpha alone, so the symbol is cut out of a white triangle. */
const silhouette = `<mask id="logo">${logoShapes({ edge: 'white', field: 'white', symbol: 'black' })}</mask>
  ${fill('white', 'mask="url(#logo)"')}`;

/** Keeps the corners inside the circle that every Android launcher leaves uncropped. */
const ADAPTIVE_SCALE = 0.5;

const ICONS = [
  { name: 'icon', sizePx: 1024, shapes: fill(PAINT.blue) + centred(logo, 0.76) },
  { name: 'adaptive-icon', sizePx: 1024, shapes: centred(logo, ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', sizePx: 1024, shapes: centred(silhouette, ADAPTIVE_SCALE) },
  { name: 'notification-icon', sizePx: 96, shapes: silhouette },
  { name: 'splash-icon', sizePx: 1024, shapes: centred(logo, 0.76) },
];

for (const { name, sizePx, shapes } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render().asPng();
  writeFileSync(new URL(`../../assets/${name}.png`, import.meta.url), png);
  console.log(`assets/${name}.png`);
}
