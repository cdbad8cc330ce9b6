/** Where the demo's people stand: near Parque Batlle in Montevideo. */
export const TOWN_CENTRE = { lat: -34.892, lng: -56.16 };
