/** The browser tests put the address of their own server under this key of the tab's session storage. */
export const API_URL_KEY = 'apiUrl';

/** The tab's session storage keeps the location permission under this key, so that it outlives a reload. */
export const LOCATION_ACCESS_KEY = 'locationAccess';

/** While this key is in the tab's session storage, the phone refuses notifications and the camera. */
export const REFUSING_KEY = 'refusing';
