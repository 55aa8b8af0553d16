// The options and environment variables of `npm run dev`.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDevSettings } from '@/dev/devSettings';

test('the network address is used only with --lan', () => {
    const environment = { DEV_LAN_ADDRESS: '192.0.2.10' };

    assert.equal(readDevSettings([], environment).lanAddress, null);
    assert.equal(readDevSettings(['--lan'], environment).lanAddress, '192.0.2.10');
});

test('a database that DATABASE_URL names is not used for development', () => {
    const settings = readDevSettings(['--reset'], { DATABASE_URL: 'postgres://127.0.0.1/clinic' });

    assert.equal(settings.databaseName, 'kenwell_dev');
});

test('an invalid variable is refused by name', () => {
    assert.throws(() => readDevSettings([], { PORT: 'eighty' }), /PORT must be a port number/);
});

test('an unknown option is refused', () => {
    assert.throws(() => readDevSettings(['--tunnel'], {}), /Unknown option --tunnel/);
});
