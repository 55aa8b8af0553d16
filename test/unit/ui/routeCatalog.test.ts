// A new route must be in the catalog, so that the accessibility test and the phone's route test cover it.

import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { buildDemoClinic } from '@/dev/demo/demoClinic';
import { buildRouteCatalog } from '@/test/support/routeCatalog';

function listAppRoutes() {
    return readdirSync('app', { recursive: true, encoding: 'utf8' })
        .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
        .map((filePath) => filePath.replace('.tsx', '').split(path.sep))
        .map((segments) => segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')))
        .map((segments) => `/${segments.join('/')}`);
}

test('the catalog has a screen for each route file in app/', () => {
    const { publicScreens, clinicianScreens, patientModeScreens } = buildRouteCatalog(buildDemoClinic(new Date()));

    const routeEntries = [publicScreens, clinicianScreens, patientModeScreens].flatMap(Object.values);

    assert.deepEqual(new Set(routeEntries.map(({ route }) => route)), new Set(listAppRoutes()));
});
