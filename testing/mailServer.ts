import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail extends ParsedMail {
  recipients: string[];
  threadUrl: string;
  unsubscribeUrl: string;
}

/** A real SMTP server on loopback. */
export async function startMailServer() {
  const received: ReceivedMail[] = [];
  const refusalsLeft = new Map<string, number>();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      const left = refusalsLeft.get(address) ?? 0;
      if (left === 0) return done();
      refusalsLeft.set(address, left - 1);
      const busy = new Error(`Try <${address}> later`);
      done(Object.assign(busy, { responseCode: 451 }));
    },
    async onData(stream, { envelope }, done) {
      const mail = await simpleParser(stream);
      const [threadUrl = '', unsubscribeUrl = ''] =
        mail.text?.match(/^http\S+$/gm) ?? [];
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ ...mail, recipients, threadUrl, unsubscribeUrl });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailTo: (address: string | null) =>
      received.filter(({ recipients }) => recipients.includes(address ?? '')),
    refuseOnce: (address: string) => refusalsLeft.set(address, 1),
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;
