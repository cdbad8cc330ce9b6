import { expect, test } from 'vitest';
import { readSettings, serverSettings } from './settings';

const valid = {
  DATABASE_URL: 'postgres://localhost/halewise',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Halewise <hello@example.org>',
  AUTH_SECRET: 'x'.repeat(32),
  FILES_DIR: 'files',
  TRUST_PROXY: '127.0.0.1',
};

test('the emergency number is 112 unless set', () => {
  expect(readSettings(serverSettings, valid).EMERGENCY_NUMBER).toBe('112');
});

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL'],
  [{ SMTP_URL: 'mail.example.org' }, 'smtp://'],
  [{ AUTH_SECRET: 'short' }, 'at least 32 characters'],
  [{ TRUST_PROXY: '' }, 'only over TLS'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'together'],
  [{ EMERGENCY_NUMBER: 'nine' }, 'digits only'],
])('%j is refused with a message about %s', (change, cause) => {
  expect(() => readSettings(serverSettings, { ...valid, ...change })).toThrow(cause);
});
