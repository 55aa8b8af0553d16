import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createProgressReporter, PROGRESS_INTERVAL_MS } from '@/services/media/progressReporter';

function setUpReporter(test) {
    test.mock.timers.enable({ apis: ['setTimeout'] });
    const events = [];
    const listeners = { onProgress: (state) => events.push(state), onComplete: () => events.push('complete') };
    return { events, reporter: createProgressReporter({ pageNumber: 1 }, () => listeners) };
}

describe('createProgressReporter', () => {
    it('reports only the latest update of an interval', (test) => {
        const { events, reporter } = setUpReporter(test);
        reporter.updateProgress({ pageNumber: 2 });
        reporter.updateProgress({ pageNumber: 3 });
        test.mock.timers.tick(PROGRESS_INTERVAL_MS);
        assert.deepEqual(events, [{ pageNumber: 3 }]);
    });

    it('does not report an update that changes nothing', (test) => {
        const { events, reporter } = setUpReporter(test);
        reporter.updateProgress({ pageNumber: 1 });
        reporter.flushProgress();
        assert.deepEqual(events, []);
    });

    it('reports completion once, after the progress that led to it', (test) => {
        const { events, reporter } = setUpReporter(test);
        reporter.updateProgress({ pageNumber: 2 });
        reporter.reportCompletion();
        reporter.reportCompletion();
        assert.deepEqual(events, [{ pageNumber: 2 }, 'complete']);
    });
});
