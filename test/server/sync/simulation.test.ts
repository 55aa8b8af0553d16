// Drives three devices through random saves and faults against the real server, and checks that nothing is lost.
// SIMULATION_RUNS and SIMULATION_SEED choose the runs. SIMULATION_PATH repeats one that failed.

import { test } from 'node:test';

import fc from 'fast-check';

import { Simulation } from '@/test/server/sync/simulation/simulation';
import { scenarioArbitrary } from '@/test/server/sync/simulation/steps';
import { startTestServer } from '@/test/support/server';

const START_TIME_MS = Date.parse('2026-03-02T12:00:00.000Z');

const runCount = Number(process.env.SIMULATION_RUNS ?? 20);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const path = process.env.SIMULATION_PATH;

test(`no edit is lost in ${runCount} simulated runs from seed ${seed}`, async (context) => {
    const time = { nowMs: START_TIME_MS };
    const server = await startTestServer({ dependencies: { clock: { getNow: () => new Date(time.nowMs) } } });
    context.after(() => server.close());

    await fc.assert(
        fc.asyncProperty(scenarioArbitrary, (scenario) => {
            time.nowMs = START_TIME_MS;
            return new Simulation(server, time).runScenario(scenario);
        }),
        // Shrinking takes minutes, so it happens only when one run is repeated.
        { numRuns: runCount, seed, path, unbiased: true, endOnFailure: path === undefined, includeErrorInReport: true },
    );
});
