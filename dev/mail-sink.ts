import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface MailSink {
  url: string;
  /** Each message as it came over the wire. */
  messages: string[];
  stop(): Promise<void>;
}

/** A real SMTP server on this machine that keeps what it is sent. */
export async function startMailSink(port = 0): Promise<MailSink> {
  const messages: string[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, _session, done) {
      messages.push(await text(stream));
      done();
    },
  });
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}

export function lastCodeIn(messages: string[]): string | undefined {
  return messages.flatMap((message) => /Your code is (\d+)/.exec(message)?.[1] ?? []).at(-1);
}
