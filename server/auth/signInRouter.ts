// The two calls of the e-mail code flow. Neither reveals whether an address has an account.

import { Router } from 'express';
import { z } from 'zod';

import type { ISignInResponse } from '@/domain/api/account';
import { DEFAULT_LANGUAGE, LANGUAGES, type TLanguage } from '@/domain/languages';
import { isValidEmail, normalizeEmail } from '@/domain/validation/email';
import { labelField, lineField } from '@/domain/validation/fields';
import { findOrCreateClinician, hasClinician } from '@/server/account/clinicians';
import { createSession } from '@/server/auth/sessions';
import { issueSignInCode, redeemSignInCode } from '@/server/auth/signInCodes';
import { buildCodeMail, buildSignUpRefusalMail } from '@/server/auth/signInMail';
import type { IServerContext } from '@/server/context';
import { HttpError } from '@/server/http/httpError';
import { createJsonBodyParser } from '@/server/http/jsonBody';
import { parseInput } from '@/server/http/parseInput';
import { createRateLimiter, getNetworkKey } from '@/server/http/rateLimiter';
import { RecipientRejectedError, type IMail } from '@/server/mail/mailer';

const MAX_BODY_BYTES = 4_096;

const emailField = z.string().transform(normalizeEmail).refine(isValidEmail);
const codeRequestSchema = z.object({ email: emailField, language: z.enum(LANGUAGES).catch(DEFAULT_LANGUAGE) });
const signInRequestSchema = z.object({ email: emailField, code: labelField, deviceName: lineField.default('') });

/** An empty `signUpDomains` lets any address create an account. */
export function createSignInRouter(context: IServerContext, signUpDomains: string[]): Router {
    const { database, mailer, clock, logger } = context;
    const codesPerNetwork = createRateLimiter(database.pool, 'codesPerNetwork');
    const codesPerEmailAndNetwork = createRateLimiter(database.pool, 'codesPerEmailAndNetwork');
    const codesPerEmail = createRateLimiter(database.pool, 'codesPerEmail');
    const signInsPerNetwork = createRateLimiter(database.pool, 'signInsPerNetwork');
    const signInsPerEmailAndNetwork = createRateLimiter(database.pool, 'signInsPerEmailAndNetwork');
    const parseJsonBody = createJsonBodyParser(MAX_BODY_BYTES);
    const router = Router();

    async function canSignIn(email: string): Promise<boolean> {
        const [, domain] = email.split('@');
        return signUpDomains.length === 0 || signUpDomains.includes(domain) || hasClinician(database, email);
    }

    async function prepareMail(email: string, language: TLanguage): Promise<IMail> {
        if (!(await canSignIn(email))) {
            return buildSignUpRefusalMail(email, language);
        }
        return buildCodeMail(email, language, await issueSignInCode(database, email, clock.getNow()));
    }

    router.post('/auth/code', parseJsonBody, async (request, response) => {
        const { email, language } = parseInput(codeRequestSchema, request.body);
        const network = getNetworkKey(request);
        // In this order, the refused requests of one network do not count against the address's overall limit.
        await codesPerNetwork.consume(network);
        await codesPerEmailAndNetwork.consume(`${email} ${network}`);
        await codesPerEmail.consume(email);

        const mail = await prepareMail(email, language);
        try {
            await mailer.sendMail(mail);
        } catch (error) {
            if (!(error instanceof RecipientRejectedError)) {
                // Retries during an outage must not lock the clinician out once it is over.
                await codesPerEmailAndNetwork.refund(`${email} ${network}`);
                await codesPerEmail.refund(email);
                throw new HttpError(503, 'mail_unavailable', 'The mail server is unavailable.', { cause: error });
            }
            // Reporting this to the client would reveal which mailboxes exist.
            logger.warn({ err: error }, 'mail server refused the recipient');
        }
        response.status(202).json({});
    });

    router.post('/auth/signin', parseJsonBody, async (request, response) => {
        const { email, code, deviceName } = parseInput(signInRequestSchema, request.body);
        const network = getNetworkKey(request);
        await signInsPerNetwork.consume(network);
        await signInsPerEmailAndNetwork.consume(`${email} ${network}`);

        const now = clock.getNow();
        const body = await database.withTransaction(async (transaction): Promise<ISignInResponse | null> => {
            if (!(await redeemSignInCode(transaction, email, code, now))) {
                return null;
            }
            const clinician = await findOrCreateClinician(transaction, email, now);
            return { token: await createSession(transaction, clinician.id, deviceName, now), clinician };
        });
        if (body === null) {
            throw new HttpError(401, 'invalid_code', 'The code is wrong, expired or already used.');
        }
        response.json(body);
    });

    return router;
}
