// The command-line options and environment variables of `npm run dev`.

import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { SetupError } from '@/dev/setupError';

const COMMAND_LINE_OPTIONS = ['--lan', '--reset'];

export interface IDevSettings {
    /** The PostgreSQL server and login. The app's data is in `databaseName`, whichever database this URL names. */
    postgresUrl: string;
    databaseName: string;
    mediaDirectory: string;
    apiPort: number;
    expoPort: number;
    /** This computer's address on the local network with `--lan`, and null without it. */
    lanAddress: string | null;
    shouldReset: boolean;
}

const portField = z.coerce.number('must be a port number').int().min(1).max(65_535);

const environmentSchema = z.object({
    DATABASE_URL: z
        .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
        .default('postgres://127.0.0.1:5432'),
    DEV_DATABASE_NAME: z.string().regex(/^\w+$/, 'must be letters, digits and underscores').default('kenwell_dev'),
    DEV_LAN_ADDRESS: z.ipv4('must be an IPv4 address').optional(),
    PORT: portField.default(8080),
    EXPO_PORT: portField.default(8081),
});

function findLanAddress(): string {
    const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
    const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
    if (!lanAddress) {
        throw new SetupError('This computer has no network address. Connect it to the same Wi-Fi as the phone.');
    }
    return lanAddress.address;
}

export function readDevSettings(options: string[], environment: Record<string, string | undefined>): IDevSettings {
    const unknownOption = options.find((option) => !COMMAND_LINE_OPTIONS.includes(option));
    if (unknownOption !== undefined) {
        throw new SetupError(`Unknown option ${unknownOption}. The options are ${COMMAND_LINE_OPTIONS.join(' and ')}.`);
    }
    const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
    const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
    if (!result.success) {
        const [issue] = result.error.issues;
        throw new SetupError(`${String(issue.path[0])} ${issue.message}. Correct it in .env (see .env.example).`);
    }
    const variables = result.data;
    return {
        postgresUrl: variables.DATABASE_URL,
        databaseName: variables.DEV_DATABASE_NAME,
        mediaDirectory: path.resolve('.data', variables.DEV_DATABASE_NAME),
        apiPort: variables.PORT,
        expoPort: variables.EXPO_PORT,
        lanAddress: options.includes('--lan') ? (variables.DEV_LAN_ADDRESS ?? findLanAddress()) : null,
        shouldReset: options.includes('--reset'),
    };
}
