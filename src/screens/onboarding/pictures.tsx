import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { HazardType } from '../../hazards/hazard.ts';
import { SIGNS } from '../parts/hazard-sign.tsx';
import { PAINT } from '../theme/palette.ts';
import { CORNER_DP } from '../theme/theme.ts';

const WINTER = { sky: '#0B2F57', forest: '#06203D', snow: '#DCE6F0', asphalt: '#2A3036', post: '#8894A0' };
const SPRUCE = 'M0-44 10-26H5L15-12H9L19 2H-19L-9-12H-15L-5-26H-10z';

/** Fills its frame, cropped above and below the band in the middle where the subject is. */
function Picture({ ground, children }: PropsWithChildren<{ ground: string }>): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: ground }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 340" preserveAspectRatio="xMidYMid slice">
        {children}
      </Svg>
    </View>
  );
}

/** `x` and `y` are the foot of the post. */
function Signpost({
  type,
  x,
  y,
  scale,
}: {
  type: HazardType;
  x: number;
  y: number;
  scale: number;
}): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) translate(-50 -150)`}>
      <Rect x={47} y={80} width={6} height={70} fill={WINTER.post} />
      {SIGNS[type]}
    </G>
  );
}

function Spruces({ xs, y, fill }: { xs: number[]; y: number; fill: string }): ReactNode {
  return xs.map((x) => (
    <Path key={x} d={SPRUCE} fill={fill} transform={`translate(${x} ${y}) scale(${0.6 + (x % 7) / 10})`} />
  ));
}

export function RoadPicture(): ReactNode {
  return (
    <Picture ground={WINTER.sky}>
      <Circle cx={72} cy={62} r={18} fill={WINTER.snow} />
      <Path
        d="M28 104h0M134 36h0M168 92h0M222 48h0M268 78h0M322 34h0M120 116h0"
        stroke={WINTER.snow}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Spruces
        xs={[6, 30, 54, 80, 101, 121, 140, 224, 246, 271, 299, 325, 349]}
        y={180}
        fill={WINTER.forest}
      />
      <Rect y={180} width={360} height={160} fill={WINTER.snow} />
      <Path d="M174 180h12L310 340H50z" fill={WINTER.asphalt} />
      <Path
        d="M179.5 186h1l.4 10h-1.8zM178.8 206h2.4l.6 18h-3.6zM177.7 240h4.6l.9 28h-6.4zM176 292h8l1.4 44h-10.8z"
        fill={PAINT.white}
      />
      <Signpost type="camera" x={212} y={196} scale={0.26} />
      <Signpost type="animal" x={92} y={226} scale={0.62} />
      <Signpost type="slippery" x={292} y={252} scale={1.05} />
    </Picture>
  );
}

const WINDING_ROAD = 'M-20 250C60 250 60 190 140 196S240 236 290 200 350 150 390 150';

export function CoveragePicture(): ReactNode {
  return (
    <Picture ground={WINTER.snow}>
      <Spruces xs={[26, 58, 152, 183, 207, 334]} y={72} fill={WINTER.sky} />
      <Spruces xs={[96, 128, 262, 297, 327]} y={318} fill={WINTER.sky} />
      <Circle cx={70} cy={218} r={44} fill={PAINT.blue} opacity={0.2} />
      <Circle cx={290} cy={200} r={44} fill={PAINT.blue} opacity={0.2} />
      <Path d={WINDING_ROAD} fill="none" stroke={WINTER.asphalt} strokeWidth={26} />
      <Path d={WINDING_ROAD} fill="none" stroke={PAINT.white} strokeWidth={2} strokeDasharray="10 9" />
      <Signpost type="freezeRisk" x={60} y={204} scale={0.68} />
      <Signpost type="accident" x={282} y={186} scale={0.6} />
    </Picture>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: CORNER_DP, overflow: 'hidden' } });
