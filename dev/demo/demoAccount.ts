// The test login, whose clinic is created through the HTTP API at the first start.

import { buildDemoClinic } from '@/dev/demo/demoClinic';
import { uploadDemoMedia } from '@/dev/demo/demoMedia';
import type { LocalMailer } from '@/dev/localMailer';
import { openApiSession, setUpAccount } from '@/dev/seed/apiSession';
import { pushSeed } from '@/dev/seed/pushSeed';
import { hasClinician } from '@/server/account/clinicians';
import type { IRunningServer } from '@/server/httpServer';
import { revokeToken } from '@/services/api/authApi';

export const DEMO_LOGIN = { email: 'demo@kenwell.test', displayName: 'Dr. Noor Haddad', pin: '1234' };

/** Leaves an existing demo account as it is. `npm run dev -- --reset` rebuilds it around today's date. */
export async function ensureDemoClinic(
    server: Pick<IRunningServer, 'port' | 'context'>,
    mailer: LocalMailer,
): Promise<void> {
    if (await hasClinician(server.context.database, DEMO_LOGIN.email)) {
        return;
    }
    const seed = buildDemoClinic(new Date());
    const { http, token } = await openApiSession(
        { url: `http://127.0.0.1:${server.port}`, getSignInCode: (email) => mailer.getSignInCode(email) },
        DEMO_LOGIN.email,
    );
    await setUpAccount(http, DEMO_LOGIN);
    await pushSeed(http, seed);
    await uploadDemoMedia(http);
    await revokeToken(http, token);
}
