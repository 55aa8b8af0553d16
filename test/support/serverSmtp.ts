// A real SMTP server on loopback that keeps the mail it receives.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type TSmtpServer = Awaited<ReturnType<typeof startSmtpServer>>;

/** The server refuses this recipient as an unknown mailbox. */
export const UNKNOWN_MAILBOX = 'unknown@clinic.example';

/** `options` are smtp-server's own. */
export async function startSmtpServer({ port = 0, ...options }: Record<string, any> = {}) {
    const mails: { to: string; from?: string; subject: string; text: string }[] = [];
    const server = new SMTPServer({
        authOptional: true,
        disableReverseLookup: true,
        disabledCommands: ['STARTTLS'],
        onRcptTo({ address }, _session, callback) {
            callback(address === UNKNOWN_MAILBOX ? new Error('5.1.1 No such mailbox') : undefined);
        },
        async onData(stream, session, callback) {
            const { from, subject = '', text = '' } = await simpleParser(stream);
            mails.push({ to: session.envelope.rcptTo[0].address, from: from?.value[0].address, subject, text });
            callback();
        },
        ...options,
    });
    // A client that rejects the certificate resets the connection.
    server.on('error', () => undefined);
    const listener = server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    const { port: boundPort } = listener.address() as AddressInfo;

    const getLatestMail = (email: string) => mails.findLast((mail) => mail.to === email);

    return {
        port: boundPort,
        url: `smtp://127.0.0.1:${boundPort}`,
        mails,
        getLatestMail,
        getLatestCode: (email: string) => /^\d{8}$/m.exec(getLatestMail(email)?.text ?? '')?.[0],
        close: () => new Promise<void>((resolve) => server.close(resolve)),
    };
}
