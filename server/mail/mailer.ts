// The interface through which the server sends mail.

export interface IMail {
    to: string;
    subject: string;
    text: string;
}

export interface IMailer {
    /** Resolves once a mail server has accepted `mail`. Rejects with RecipientRejectedError if it refuses `mail.to`. */
    sendMail(mail: IMail): Promise<void>;
}

/** The mail server is working, and has permanently refused the recipient. */
export class RecipientRejectedError extends Error {}
