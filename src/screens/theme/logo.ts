import { PAINT } from './palette.ts';

/** The warning triangle of every sign but the camera's, in a square of 100 units. */
export const TRIANGLE = { edge: 'M50 11 94 87H6z', edgeWidth: 11, field: 'M50 17.5 88.3 83.7H11.7z' };

/** A warning triangle that speaks, as SVG elements. Home shows it, and the app's icons are made from it. */
export const logoShapes = ({ edge = PAINT.red, field = PAINT.yellow, symbol = PAINT.black } = {}): string => `
  <path d="${TRIANGLE.edge}" fill="${edge}" stroke="${edge}" stroke-width="${TRIANGLE.edgeWidth}" stroke-linejoin="round"/>
  <path d="${TRIANGLE.field}" fill="${field}"/>
  <path d="M32 58h7l9-8v27l-9-8h-7z" fill="${symbol}" stroke="${symbol}" stroke-width="2" stroke-linejoin="round"/>
  <path d="M54.5 57.5q4.5 6 0 12M60.5 52.5q8.5 11 0 22" fill="none" stroke="${symbol}" stroke-width="3.6" stroke-linecap="round"/>`;
