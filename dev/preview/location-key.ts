/** The tab's session storage keeps the location permission under this key, so that it outlives a reload. */
export const LOCATION_ACCESS_KEY = 'locationAccess';
