// The development mail sender. It delivers nothing, and reports each sign-in code to its listeners.

import { EventEmitter } from 'node:events';

import { findSignInCode } from '@/dev/seed/apiSession';
import type { IMail, IMailer } from '@/server/mail/mailer';

export class LocalMailer extends EventEmitter<{ code: [email: string, code: string] }> implements IMailer {
    private readonly codesByEmail = new Map<string, string>();

    sendMail({ to, text }: IMail): Promise<void> {
        const code = findSignInCode(text);
        if (code !== undefined) {
            this.codesByEmail.set(to, code);
            this.emit('code', to, code);
        }
        return Promise.resolve();
    }

    getSignInCode(email: string): string {
        const code = this.codesByEmail.get(email);
        if (code === undefined) {
            throw new Error(`No sign-in code was sent to ${email}`);
        }
        return code;
    }
}
