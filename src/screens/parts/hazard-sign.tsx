import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { HazardType } from '../../hazards/hazard.ts';
import { TRIANGLE } from '../theme/logo.ts';
import { PAINT } from '../theme/palette.ts';

// Each shape is drawn in a square of 100 units.
const CAR =
  'M24 8h52l10 26q10 2 10 12v24h-8v14H72V70H28v14H12V70H4V46q0-10 10-12zM30 16l-7 18h54l-7-18zM13 46v9h15v-9zM72 46v9h15v-9z';
const ELK =
  'M3 43Q1 36 8 33L22 26 30 27 33 21 36 28Q44 22 52 27 66 31 80 31 91 33 91 46L90 58 97 72 96 94H90L89 75 81 64 77 75 70 94H64L69 74V60Q60 63 53 62L55 77 59 94H53L47 77 43 66 35 75 33 94H27L28 72 35 57Q31 50 27 47L24 56 21 45 10 47Q5 48 3 43z';
const ANTLERS = 'M23 29 12 21 9 11 15 16 16 7 20 14 23 5 26 14 31 5 32 14 39 9 36 18 29 22 28 29z';
const IMPACT = 'M50 0 59 30 86 14 72 42 100 52 70 60 82 90 55 71 42 100 36 68 6 78 27 52 2 32 34 33z';
const CRYSTAL_ARM = 'M0 0V-17M-5-14.5 0-9.5 5-14.5';

const warning = (pictogram: ReactNode): ReactNode => (
  <>
    <Path
      d={TRIANGLE.edge}
      fill={PAINT.red}
      stroke={PAINT.red}
      strokeWidth={TRIANGLE.edgeWidth}
      strokeLinejoin="round"
    />
    <Path d={TRIANGLE.field} fill={PAINT.yellow} />
    <G fill={PAINT.black} fillRule="evenodd">
      {pictogram}
    </G>
  </>
);

const STROKE = { fill: 'none', stroke: PAINT.black, strokeWidth: 3, strokeLinecap: 'round' } as const;

export const SIGNS: Record<HazardType, ReactNode> = {
  accident: warning(
    <>
      <Path d={CAR} transform="translate(43 63) rotate(-55) scale(0.29) translate(-50 -46)" />
      <Path d={IMPACT} transform="translate(56 58) scale(0.18)" />
      <Path d="M24 79.5H76" {...STROKE} strokeWidth={2.5} />
    </>,
  ),
  slippery: warning(
    <>
      <Path d={CAR} transform="translate(50.5 51) rotate(10) scale(0.27) translate(-50 -46)" />
      <Path d="M41 63C27 68 52 71 30 79M57 66C45 70 71 73 52 79" {...STROKE} />
    </>,
  ),
  animal: warning(
    <G transform="translate(32 43) scale(0.4)">
      <Path d={ELK} />
      <Path d={ANTLERS} />
    </G>,
  ),
  freezeRisk: warning(
    [0, 60, 120, 180, 240, 300].map((angleDeg) => (
      <Path
        key={angleDeg}
        d={CRYSTAL_ARM}
        transform={`translate(50 61.5) rotate(${angleDeg})`}
        {...STROKE}
        strokeWidth={2.6}
      />
    )),
  ),
  camera: (
    <>
      <Rect x={7} y={7} width={86} height={86} rx={9} fill={PAINT.blue} />
      <Rect x={12} y={12} width={76} height={76} rx={5} fill="none" stroke={PAINT.white} strokeWidth={2.5} />
      <Path d="M26 36h11l4-7h18l4 7h11q4 0 4 4v27q0 4-4 4H26q-4 0-4-4V40q0-4 4-4z" fill={PAINT.white} />
      <Circle cx={50} cy={52} r={10.5} fill="none" stroke={PAINT.blue} strokeWidth={4.5} />
    </>
  ),
};

/** Always shown beside the hazard's name, so screen readers skip it. */
export const HazardSign = memo(function HazardSign({ type, size = 40 }: { type: HazardType; size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {SIGNS[type]}
      </Svg>
    </View>
  );
});
