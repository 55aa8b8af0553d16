import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { countAssignments, isAssignmentAvailable, isAssignmentOverdue } from '@/domain/assignments/status';

const TODAY = '2027-03-10';

describe('isAssignmentOverdue', () => {
    const cases = [
        { status: 'assigned', dueDate: '2027-03-09', expected: true },
        { status: 'in_progress', dueDate: '2027-03-09', expected: true },
        { status: 'assigned', dueDate: TODAY, expected: false },
        { status: 'assigned', dueDate: null, expected: false },
        { status: 'completed', dueDate: '2027-03-09', expected: false },
    ];
    for (const { expected, ...assignment } of cases) {
        it(`is ${expected} when ${assignment.status} and due ${assignment.dueDate}`, () => {
            assert.equal(isAssignmentOverdue(assignment, TODAY), expected);
        });
    }
});

describe('isAssignmentAvailable', () => {
    it('is true from the first date', () => assert.equal(isAssignmentAvailable({ availableFrom: TODAY }, TODAY), true));

    it('is false the day before', () => {
        assert.equal(isAssignmentAvailable({ availableFrom: '2027-03-11' }, TODAY), false);
    });
});

describe('countAssignments', () => {
    it('counts assigned and in-progress assignments as active', () => {
        const assignments = [
            { status: 'assigned', dueDate: '2027-03-01' },
            { status: 'in_progress', dueDate: null },
            { status: 'completed', dueDate: '2027-03-01' },
        ];
        assert.deepEqual(countAssignments(assignments, TODAY), { activeCount: 2, completedCount: 1, overdueCount: 1 });
    });
});
