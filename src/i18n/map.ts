import { count } from './plural';

export const map = {
  credit: '© OpenStreetMap contributors',
  you: 'Your position',
  searchThisArea: 'Search this area',
  recentre: 'Move the map back',
  showList: 'Show list',
  showMap: 'Show map',
  metres: (figure: string): string => `${figure}\u00a0m`,
  kilometres: (figure: string): string => `${figure}\u00a0km`,

  where: {
    title: 'Where are you?',
    finding: 'Finding where you are…',
    denied: 'Halewise is not allowed to use your location. Choose a place, or allow it in Settings.',
    lost: 'Your phone cannot tell where it is. Check that location is switched on, or choose a place.',
    useLocation: 'Use my location',
    choose: 'Choose a place',
    near: (name: string): string => `Near ${name}`,
    nearChosen: 'Near the place you chose',
    change: 'Change',
    changePlace: 'Change the place',
  },

  picker: {
    ways: { pin: 'Move a pin', facility: 'By name', coordinates: 'Coordinates' },
    pinHint: 'Drag the map until the pin is on the spot.',
    confirm: 'Use this place',
    facilitySearch: 'Hospital, clinic or lab',
    facilityHint: 'Type the name of a facility close by.',
    noFacility: 'We know no facility by that name.',
    coordinates: 'Latitude and longitude',
    coordinatesHint: 'Copy them from a map or compass app.',
    coordinatesExample: '-34.892, -56.160',
    badCoordinates: 'Give the latitude and then the longitude, such as -34.892, -56.160.',
  },

  facility: {
    name: 'Facility name',
    kind: 'Kind',
    kinds: { hospital: 'Hospital', clinic: 'Clinic', lab: 'Laboratory' },
    address: 'Address',
    phone: 'Phone',
    pin: 'Place on the map',
    noPin: 'Show where the facility is.',
    timeZone: 'Time zone',
    timeZoneHint: 'Visits are booked by the clock in this zone.',
  },

  ratings: {
    none: 'No ratings yet',
    /** By the number of stars chosen, from none. */
    verdicts: ['Tap a star', 'Very poor', 'Poor', 'Fair', 'Good', 'Excellent'],
    count: (amount: number): string => count(amount, 'rating'),
    share: (stars: number, amount: number): string => `${count(stars, 'star')}: ${amount}`,
  },
};
