/** What the secure store holds, by name. */
export const SECRETS = { dataKey: 'dataKey', token: 'token', tokenToRevoke: 'tokenToRevoke' };
