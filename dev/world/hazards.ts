// Every hazard here is invented. Their texts are in Swedish, as Trafikverket's are.
import { ruler } from './drawing.ts';
import { ROADS } from './network.ts';
import type { Road } from './road.ts';
import type { StagedHazard } from './staged-hazard.ts';

const { eastbound, forestRoad, lakeRoad, mainRoad, oldRoad, sharedEastbound, sharedWestbound } = ROADS;

/** Distances count from the road's first point. */
const on = (
  { tags, coordinates }: Road,
  fromM: number,
  toM = fromM + 50,
): Pick<StagedHazard, 'road' | 'line'> => ({
  road: tags.ref?.split(';')[0],
  line: ruler.lineSliceAlong(fromM, toM, [...coordinates]) as StagedHazard['line'],
});

// prettier-ignore
export const HAZARDS = {
  ice: { id: 'invented-ice', type: 'slippery', text: 'Påhittad sträcka norr om Tallåsby', ...on(mainRoad, 1500, 3000) },
  mainRoadCamera: { id: 'invented-north-camera', type: 'camera', text: 'Tallåsby norra', ...on(mainRoad, 2700) },
  reindeer: { id: 'invented-reindeer', type: 'animal', text: 'Påhittat: renar på vägen.', ...on(mainRoad, 4400) },
  lorry: { id: 'invented-lorry', type: 'accident', text: 'Påhittat: lastbil i mitträcket.', ...on(eastbound, 5000) },
  forestStation: { id: 'invented-forest-station', type: 'freezeRisk', text: 'Rimfrostmyren', ...on(forestRoad, 8000) },
  deer: { id: 'invented-roe', type: 'animal', text: 'Påhittat: rådjur på vägen.', ...on(forestRoad, 16_000) },

  boar: { id: 'invented-boar', type: 'animal', text: 'Påhittat: vildsvin innanför viltstängslet.', ...on(sharedEastbound, 3900) },
  parallelAccident: { id: 'invented-ditch', type: 'accident', text: 'Påhittat: personbil i diket.', ...on(oldRoad, 1650) },
  oncomingCamera: { id: 'invented-westbound-camera', type: 'camera', text: 'Granmyrheden västerut', ...on(sharedWestbound, 7200) },
  ownCamera: { id: 'invented-eastbound-camera', type: 'camera', text: 'Granmyrheden österut', ...on(sharedEastbound, 6300) },
  flyoverAccident: { id: 'invented-flyover', type: 'accident', text: 'Påhittat: två bilar vid bron.', ...on(oldRoad, 6740) },

  elk: { id: 'invented-elk', type: 'animal', text: 'Påhittat: älg på vägen.', ...on(lakeRoad, 900) },
  lakeStation: { id: 'invented-lake-station', type: 'freezeRisk', text: 'Isviken', ...on(lakeRoad, 7500) },
} satisfies Record<string, StagedHazard>;
