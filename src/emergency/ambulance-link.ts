import type { Href } from 'expo-router';

/** The ambulance request, with `reason` as its note. The emergency card is the owner's, so it suits nobody else. */
export function ambulanceLink(reason: string, { sendsCard } = { sendsCard: true }): Href {
  return { pathname: '/ambulance', params: sendsCard ? { reason } : { reason, card: 'none' } };
}
