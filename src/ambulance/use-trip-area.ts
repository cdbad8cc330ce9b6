import { areaAround, isElsewhere, type Area } from '@halewise/core/geo/area';
import { metresBetween, type Point } from '@halewise/core/geo/point';
import { useState } from 'react';

/** An area that holds the patient and the crew. It changes seldom, so that the marker moves and the map does not. */
export function useTripArea(patient: Point, crew: Point | null): Area {
  const fitted = areaAround(patient, crew ?? patient);
  const [shown, setShown] = useState(fitted);
  const isCrewOutOfSight = crew !== null && metresBetween(shown, crew) > shown.radius;
  if (isCrewOutOfSight || isElsewhere(fitted, shown)) setShown(fitted);
  return shown;
}
