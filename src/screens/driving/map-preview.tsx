import { identity } from 'es-toolkit';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Hazard } from '../../hazards/hazard.ts';
import type { RoadPack } from '../../roads/road-pack.ts';
import type { RoadView } from '../../watch/watch.ts';
import { HazardSign } from '../parts/hazard-sign.tsx';
import { Text } from '../parts/text.tsx';
import { useMeasuredSize, type Size } from '../parts/use-measured-size.ts';
import { NIGHT } from '../theme/palette.ts';
import { CORNER_DP, SPACE } from '../theme/theme.ts';
import { cameraOver, cellOf, Sheet } from './map-geometry.ts';
import { useRoad } from './use-road.ts';

const SIGN_DP = 36;
const SPOT_RADIUS_DP = 7;
const WIDTH_DP = { road: 2.5, roadAhead: 5, stretch: 9 };
const CAR = 'M0-14 11 12 0 6-11 12z';

interface Layer {
  sheet: Sheet;
  metresPerDp: number;
}

const Roads = memo(function Roads({
  sheet,
  metresPerDp,
  roads,
  radiusM,
}: Layer & { roads: RoadPack; radiusM: number }) {
  return (
    <Path
      d={sheet.traceRoads(roads, radiusM)}
      stroke={NIGHT.secondary}
      strokeOpacity={0.45}
      strokeWidth={WIDTH_DP.road * metresPerDp}
    />
  );
});

const Extent = memo(function Extent({
  sheet,
  metresPerDp,
  hazard: { geometry, type },
}: Layer & { hazard: Hazard }) {
  const colour = NIGHT.hazard[type];
  if (geometry.type === 'Point') {
    const [x, y] = sheet.place(geometry.coordinates);
    return <Circle cx={x} cy={y} r={SPOT_RADIUS_DP * metresPerDp} fill={colour} />;
  }
  if (geometry.type === 'MultiPolygon') {
    return (
      <Path d={sheet.trace(geometry.coordinates.flat())} fill={colour} fillOpacity={0.1} fillRule="evenodd" />
    );
  }
  return (
    <Path
      d={sheet.trace(geometry.coordinates)}
      stroke={colour}
      strokeWidth={WIDTH_DP.stretch * metresPerDp}
    />
  );
});

function Drawing({ roads, size, view }: { roads: RoadPack; size: Size; view: RoadView }): ReactNode {
  const { car, sightings } = view;
  // A standing car has no course, and the map should not swing north at every red light.
  const [courseDeg, setCourseDeg] = useState(car.courseDeg ?? 0);
  if (car.courseDeg !== null && car.courseDeg !== courseDeg) setCourseDeg(car.courseDeg);
  const [lon, lat] = cellOf(car.position);
  const sheet = useMemo(() => new Sheet([lon, lat]), [lon, lat]);
  const roadAhead = useMemo(() => sheet.trace(view.roadAhead()), [sheet, view]);
  const { carAt, metresPerDp, radiusM, transform, toScreen } = cameraOver(
    sheet.place(car.position),
    courseDeg,
    size,
  );
  return (
    <>
      <Svg width={size.width} height={size.height}>
        <G transform={transform} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Roads sheet={sheet} metresPerDp={metresPerDp} roads={roads} radiusM={radiusM} />
          <Path d={roadAhead} stroke={NIGHT.text} strokeWidth={WIDTH_DP.roadAhead * metresPerDp} />
          {sightings.map(({ hazard }) => (
            <Extent key={hazard.id} sheet={sheet} metresPerDp={metresPerDp} hazard={hazard} />
          ))}
        </G>
        <Path
          d={CAR}
          transform={`translate(${carAt.join(' ')})`}
          fill={NIGHT.link}
          stroke={NIGHT.ground}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      {sightings
        .filter(({ distanceM }) => distanceM > 0)
        .reverse()
        .map(({ hazard, meetsAt }) => {
          const [translateX, translateY] = toScreen(sheet.place(meetsAt));
          return (
            <View
              key={hazard.id}
              style={[
                styles.sign,
                hazard.type === 'camera' ? styles.onTheLeft : styles.onTheRight,
                { transform: [{ translateX }, { translateY }] },
              ]}
            >
              <HazardSign type={hazard.type} size={SIGN_DP} />
            </View>
          );
        })}
    </>
  );
}

function LiveDrawing({ roads, size }: { roads: RoadPack; size: Size }): ReactNode {
  const view = useRoad(identity, Object.is);
  return view && <Drawing roads={roads} size={size} view={view} />;
}

/** Drawn from the road pack on the phone, so it makes no request. */
export function MapPreview({ roads, paused }: { roads: RoadPack; paused: boolean }): ReactNode {
  const { t } = useTranslation();
  const [size, onLayout] = useMeasuredSize();
  return (
    <View style={styles.frame}>
      <View
        accessible
        role="img"
        aria-label={t('driving.map')}
        style={StyleSheet.absoluteFill}
        onLayout={onLayout}
      >
        {size.height > 0 && !paused && <LiveDrawing roads={roads} size={size} />}
      </View>
      <Text kind="detail" tone="secondary" maxFontSizeMultiplier={1.2} style={styles.credit}>
        {t('driving.mapCredit')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 140,
    borderRadius: CORNER_DP,
    overflow: 'hidden',
    backgroundColor: NIGHT.surface,
  },
  sign: { position: 'absolute', top: -SIGN_DP / 2 },
  // Signs stand beside the road, and cameras opposite the rest, so that a camera never hides a danger.
  onTheLeft: { left: -SIGN_DP - SPOT_RADIUS_DP - SPACE.xs },
  onTheRight: { left: SPOT_RADIUS_DP + SPACE.xs },
  credit: { position: 'absolute', right: SPACE.s, top: 'auto', bottom: 0, fontSize: 11 },
});
