// Sends mail over SMTP. A mail server on another machine must offer TLS with a valid certificate.

import { createTransport } from 'nodemailer';

import { isLoopbackHost } from '@/domain/loopback';
import { RecipientRejectedError, type IMailer } from '@/server/mail/mailer';

/** Short enough that the app receives the error before its own 15 s timeout. */
const SMTP_TIMEOUT_MS = 10_000;

export interface ISmtpConfig {
    url: string;
    from: string;
}

function isRecipientRejection(error: unknown): boolean {
    const { command, response = '' } = error as { command?: string; response?: string };
    // The enhanced status class 5.7 is a policy refusal such as "relaying denied", which no recipient would pass.
    return command === 'RCPT TO' && /^55[013][ -](?!5\.7\.)/.test(response);
}

export function createSmtpMailer({ url, from }: ISmtpConfig): IMailer {
    const isRemote = !isLoopbackHost(new URL(url).hostname);
    const transport = createTransport({
        url,
        requireTLS: isRemote,
        tls: { rejectUnauthorized: isRemote },
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });

    return {
        async sendMail({ to, subject, text }) {
            try {
                await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
            } catch (error) {
                if (isRecipientRejection(error)) {
                    throw new RecipientRejectedError('The mail server refused the recipient.', { cause: error });
                }
                throw error;
            }
        },
    };
}
