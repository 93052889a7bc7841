import { dequal } from 'dequal/lite';
import type { Hazard } from '../../hazards/hazard.ts';
import { roundedM } from '../../watch/phrases.ts';
import type { RoadView } from '../../watch/watch.ts';
import { useLive, useServices } from '../shell/services.ts';

/** A part of the view from the car. A locked phone gets none, so that it draws nothing for each fix. */
export function useRoad<Part>(
  select: (view: RoadView | null) => Part,
  isSame: (a: Part, b: Part) => boolean = dequal,
): Part {
  const { watch, device } = useServices();
  const inFront = useLive(device.inFront);
  return useLive(watch.road, (view) => select(inFront ? view : null), isSame);
}

export interface HazardAhead {
  hazard: Hazard;
  /** As the voice would say it. 0 is here. */
  roundedM: number;
}

/** Nearest first. Changes only when a hazard or a rounded distance does. */
export const useHazardsAhead = (wanted: (ahead: HazardAhead) => boolean = () => true): HazardAhead[] =>
  useRoad(
    (view) =>
      view?.sightings
        .map(({ hazard, distanceM }) => ({ hazard, roundedM: roundedM(distanceM) }))
        .filter(wanted) ?? [],
  );

/** The car is on the stretch or in the area. */
export const surroundsCar = (ahead: HazardAhead): boolean =>
  ahead.roundedM === 0 && ahead.hazard.geometry.type !== 'Point';

/** A stretch that the car is already on can last for an hour, and must not hide what comes next. */
export const nextOf = (hazards: HazardAhead[]): HazardAhead | undefined =>
  hazards.find((ahead) => !surroundsCar(ahead)) ?? hazards[0];
