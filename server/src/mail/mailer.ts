import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
// Shorter than the app's own 15 s, so that the person hears why no code came.
const TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const isLoopback = LOOPBACK_HOSTS.includes(new URL(url).hostname);
  const transport = createTransport({
    url,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
