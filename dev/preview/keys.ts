/** The browser tests put the address of their own server under this key of the tab's session storage. */
export const API_URL_KEY = 'apiUrl';
