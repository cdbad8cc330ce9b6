import { EARTH_RADIUS_M, type Point } from '@halewise/core/geo/point';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';

/** A table, or any pair of columns or expressions, that holds a position in degrees. */
interface Placed {
  lat: SQLWrapper;
  lng: SQLWrapper;
}

const RADIUS = sql.raw(`${EARTH_RADIUS_M}::float8`);

/** A position as x, y and z in metres from the Earth's centre, where neither the date line nor a pole is an edge. */
function inSpace({ lat, lng }: Placed | Point): SQL {
  const fromAxis = sql`${RADIUS} * cosd(${lat})`;
  return sql`cube(array[${fromAxis} * cosd(${lng}), ${fromAxis} * sind(${lng}), ${RADIUS} * sind(${lat})])`;
}

/** The index that `nearness` searches. */
export function placeIndex(name: string, place: Placed): IndexBuilder {
  return index(name).using('gist', inSpace(place));
}

export interface Nearness {
  /** Order by this, with a limit, and the index yields rows nearest first without reading the rest. */
  order: SQL<number>;
  /** The distance over the ground. */
  metres: SQL<number>;
  isWithin(metres: number): SQL;
}

export function nearness(place: Placed, origin: Placed | Point): Nearness {
  // The straight line through the Earth, which sorts as the distance over the ground does and is never longer.
  const chord = sql<number>`(${inSpace(place)} <-> ${inSpace(origin)})`;
  const metres = sql<number>`(2 * ${RADIUS} * asin(least(1, ${chord} / (2 * ${RADIUS}))))`;
  return {
    order: chord,
    metres,
    isWithin: (radius) =>
      sql`(${inSpace(place)} <@ cube_enlarge(${inSpace(origin)}, ${radius}, 3) and ${metres} <= ${radius})`,
  };
}
