import type { Endpoint } from './wire.ts';

export interface TypeSchema {
  endpoint: Endpoint;
  namespace: string;
  version: string;
  /** The path of every value. A query may also name any parent of one. */
  fields: string[];
}

const names = (text: string): string[] => text.trim().split(/\s+/);
const under = (parents: string, fields: string[]): string[] =>
  names(parents).flatMap((parent) => fields.map((field) => `${parent}.${field}`));

const COMMON = names('Id Deleted ModifiedTime');
const PROJECTIONS = names('WGS84 SWEREF99TM');

const DEVIATION = [
  ...names(`
    Id AffectedDirection AffectedDirectionValue CountyNo CreationTime Creator EndTime Header IconId
    LocationDescriptor ManagedCause Message MessageCode MessageCodeValue MessageType MessageTypeValue RoadName
    RoadNumber RoadNumberNumeric Schedule SeverityCode SeverityText StartTime Suspended
    ValidUntilFurtherNotice VersionTime`),
  ...under('Geometry Geometry.Point Geometry.Line', PROJECTIONS),
];

const CONDITION = names(`
  Cause ConditionCode ConditionInfo ConditionText CountyNo Creator EndTime LocationText Measure RoadNumber
  RoadNumberNumeric StartTime Warning`);

const OBSERVATION = names(`
  Sample Surface.Temperature.Value Surface.Ice Surface.Snow Surface.Water Surface.Grip.Value
  Air.Temperature.Value Air.Dewpoint.Value Air.RelativeHumidity.Value Weather.Precipitation Wind`);

/** Written out apart from the app's queries, so that a slip in those is refused here as it would be there. */
export const SCHEMAS = new Map<string, TypeSchema>([
  [
    'Situation',
    {
      endpoint: 'situations',
      namespace: 'road.trafficinfo',
      version: '1.6',
      fields: [...COMMON, ...under('Deviation', DEVIATION)],
    },
  ],
  [
    'RoadCondition',
    {
      endpoint: 'roadConditions',
      namespace: 'road.trafficinfo',
      version: '1.3',
      fields: [...COMMON, ...CONDITION, ...under('Geometry', PROJECTIONS)],
    },
  ],
  [
    'WeatherMeasurepoint',
    {
      endpoint: 'measurepoints',
      namespace: 'road.weatherinfo',
      version: '2.1',
      fields: [...COMMON, 'Name', ...under('Geometry', PROJECTIONS), ...under('Observation', OBSERVATION)],
    },
  ],
  [
    'TrafficSafetyCamera',
    {
      endpoint: 'cameras',
      namespace: 'road.infrastructure',
      version: '1',
      fields: [
        ...COMMON,
        ...names('Name Bearing RoadNumber CountyNo IconId'),
        ...under('Geometry', PROJECTIONS),
      ],
    },
  ],
]);
