// The mail that answers a request for a code. The code is kept out of the subject and the first line, which a locked
// phone shows in its notification to whoever holds it.

import type { TLanguage } from '@/domain/languages';
import { CODE_LIFETIME_MINUTES } from '@/server/auth/signInCodes';
import type { IMail } from '@/server/mail/mailer';

type TMailText = Record<'subject' | 'introduction' | 'warning' | 'codeLabel' | 'signUpRefusal' | 'closing', string>;

const MAIL_TEXT: Record<TLanguage, TMailText> = {
    en: {
        subject: 'Sign in to Kenwell',
        introduction: 'We received a request to sign in to Kenwell with this address.',
        warning: 'Your code opens your patient records, so do not share it with anyone.',
        codeLabel: `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Enter it in the app:`,
        signUpRefusal:
            'Your clinic only allows new accounts with its own e-mail addresses. ' +
            'Try your work address, or ask the person who manages Kenwell at your clinic.',
        closing: 'If you did not ask to sign in, you can ignore this message.',
    },
    es: {
        subject: 'Inicie sesión en Kenwell',
        introduction: 'Recibimos una solicitud para iniciar sesión en Kenwell con esta dirección.',
        warning: 'Su código da acceso a los expedientes de sus pacientes. No lo comparta.',
        codeLabel: `Sirve una sola vez, durante los próximos ${CODE_LIFETIME_MINUTES} minutos. Ingréselo en la aplicación:`,
        signUpRefusal:
            'Su clínica solo permite crear cuentas con sus propias direcciones de correo. ' +
            'Use su dirección de trabajo o consulte a quien administra Kenwell en su clínica.',
        closing: 'Si usted no solicitó iniciar sesión, puede ignorar este mensaje.',
    },
};

export function buildCodeMail(to: string, language: TLanguage, code: string): IMail {
    const { subject, introduction, warning, codeLabel, closing } = MAIL_TEXT[language];
    return { to, subject, text: [introduction, warning, codeLabel, code, closing].join('\n\n') };
}

export function buildSignUpRefusalMail(to: string, language: TLanguage): IMail {
    const { subject, introduction, signUpRefusal, closing } = MAIL_TEXT[language];
    return { to, subject, text: [introduction, signUpRefusal, closing].join('\n\n') };
}
