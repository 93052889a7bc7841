import type { ReactNode } from 'react';
import { PAINT } from '../../src/screens/theme/palette.ts';

/** An arrow in a disc, 24 units across, that points up from the origin. */
export function CarMarker({ transform }: { transform: string }): ReactNode {
  return (
    <g transform={transform}>
      <circle r={11} fill={PAINT.black} stroke={PAINT.white} strokeWidth={2} />
      <path d="M0-6.5 5 5 0 2.5-5 5Z" fill={PAINT.white} />
    </g>
  );
}
