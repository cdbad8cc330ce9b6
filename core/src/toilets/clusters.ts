import { metresBetween, type Point } from '../geo/point';

export type Cluster<Place> = [first: Place, ...others: Place[]];

/** Each place joins the first cluster that starts within `gapMetres` of it, so no two clusters start closer than that. */
export function clustersOf<Place extends Point>(places: Place[], gapMetres: number): Cluster<Place>[] {
  const clusters: Cluster<Place>[] = [];
  for (const place of places) {
    const near = clusters.find(([first]) => metresBetween(first, place) < gapMetres);
    if (near) near.push(place);
    else clusters.push([place]);
  }
  return clusters;
}
