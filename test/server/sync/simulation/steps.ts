// Generates the scenario of one run: plain data, so that fast-check can shrink and print it.

import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/domain/durations';
import { USE_CASES } from '@/test/server/sync/simulation/useCases';

const DEVICE_COUNT = 3;

const CLOCK_OFFSETS_MS = [0, 0, MINUTE_MS, -MINUTE_MS, 3 * DAY_MS, -3 * DAY_MS, 365 * DAY_MS, -365 * DAY_MS];
const NETWORK_FAULTS = ['lost', 'lost', 'late', 'unauthorized', 'overloaded'] as const;

export type TNetworkFault = (typeof NETWORK_FAULTS)[number];

/** Picks among the options that exist when the step runs. */
const choice = fc.nat(59);
const pageSize = fc.constantFrom(2, 5, 10, 50);
const useCase = fc.constantFrom(
    ...Object.entries(USE_CASES).flatMap(([name, { weight }]) => Array<string>(weight).fill(name)),
);

function defineStep(weight: number, kind: string, parameters = {}) {
    const deviceIndex = fc.nat(DEVICE_COUNT - 1);
    return {
        weight,
        arbitrary: fc.record({ kind: fc.constant(kind), deviceIndex, ...parameters }, { noNullPrototype: true }),
    };
}

const COMMON_STEPS = [
    defineStep(18, 'save', { useCase, choice, variant: choice }),
    defineStep(8, 'saveOnTwoDevices', { useCase, choice, variant: choice, otherVariant: choice }),
    defineStep(2, 'openForm', { choice }),
    defineStep(3, 'saveForm', { variant: choice }),
    defineStep(16, 'advanceSync', { pageSize }),
    defineStep(8, 'failRequest', { fault: fc.constantFrom(...NETWORK_FAULTS) }),
    defineStep(10, 'finishSync', { pageSize }),
    defineStep(2, 'deliverLateRequest', { choice }),
    defineStep(1, 'passDays', { dayCount: fc.integer({ min: 1, max: 5 }) }),
    defineStep(2, 'setClock', { offsetMs: fc.constantFrom(...CLOCK_OFFSETS_MS) }),
    defineStep(6, 'scheduleCrash', { writeCount: fc.nat(9) }),
    defineStep(1, 'setStorageFull', { isFull: fc.boolean() }),
    defineStep(1, 'corruptRecords', { choice }),
    defineStep(2, 'resolveRefusedEdit', { choice, shouldDiscard: fc.boolean() }),
];

/** A sign-out removes the sent log that a restore relies on, so no run has both. */
const SIGN_OUT_STEPS = [defineStep(2, 'signOutAndIn')];
const RESTORE_STEPS = [defineStep(2, 'backUpServer'), defineStep(3, 'restoreServer', { choice })];

function generateSteps(extraSteps: typeof COMMON_STEPS) {
    return fc.array(fc.oneof(...COMMON_STEPS, ...extraSteps), { maxLength: 100, size: 'max' });
}

export const scenarioArbitrary = fc.record(
    {
        clockOffsetsMs: fc.array(fc.constantFrom(...CLOCK_OFFSETS_MS), {
            minLength: DEVICE_COUNT,
            maxLength: DEVICE_COUNT,
        }),
        steps: fc.oneof(generateSteps([]), generateSteps(SIGN_OUT_STEPS), generateSteps(RESTORE_STEPS)),
    },
    { noNullPrototype: true },
);
