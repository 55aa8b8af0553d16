import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildDisorderAssignment, buildResourceAssignment, buildWithdrawals } from '@/domain/assignments/assign';
import { listAssignableResources } from '@/domain/assignments/assignableResources';
import { buildAssignmentRemoval, buildDueDateUpdate } from '@/domain/assignments/patientAssignments';
import { buildAssignmentCompletion } from '@/domain/assignments/progress';
import { buildDisorderResolution } from '@/domain/patients/patientDisorders';
import { MemoryRecords } from '@/test/support/memoryRecords';

function createLibrary() {
    const records = new MemoryRecords();
    const resource = records.addRecord('resources');
    const patientId = records.addRecord('patients').id;
    return {
        records,
        resource,
        link: { patientId, disorderId: resource.disorderId },
        input: { patientId, resourceId: resource.id, dueDate: '2026-03-09' },
    };
}

describe('buildDisorderAssignment', () => {
    it('does not double an active disorder', () => {
        const { records, link } = createLibrary();
        records.runBuilder(buildDisorderAssignment, link);
        assert.deepEqual(records.runBuilder(buildDisorderAssignment, link), []);
    });

    it('reopens the resolved link, not a removed one, when an API client has made two', () => {
        const { records, link } = createLibrary();
        records.addRecord('patientDisorders', { ...link, deleted: true });
        const { id } = records.addRecord('patientDisorders', { ...link, status: 'resolved' });
        assert.equal(records.runBuilder(buildDisorderAssignment, link)[0].id, id);
    });

    it('reopens a resolved link', () => {
        const { records, link } = createLibrary();
        records.runBuilder(buildDisorderAssignment, link);
        records.runBuilder(buildDisorderResolution, records.listRecords('patientDisorders')[0]);
        records.runBuilder(buildDisorderAssignment, link);
        assert.deepEqual(
            records.listRecords('patientDisorders').map(({ status }) => status),
            ['active'],
        );
    });
});

describe('buildResourceAssignment', () => {
    it('does not double an open assignment with the same due date', () => {
        const { records, input } = createLibrary();
        records.runBuilder(buildResourceAssignment, input);
        assert.deepEqual(records.runBuilder(buildResourceAssignment, input), []);
    });

    it('adds an assignment with another due date', () => {
        const { records, input } = createLibrary();
        records.runBuilder(buildResourceAssignment, input);
        records.runBuilder(buildResourceAssignment, { ...input, dueDate: null });
        assert.equal(records.listRecords('assignments').length, 2);
    });

    it('assigns again after a withdrawal', () => {
        const { records, input } = createLibrary();
        records.runBuilder(buildResourceAssignment, input);
        records.runBuilder(buildWithdrawals, records.listRecords('assignments'));
        records.runBuilder(buildResourceAssignment, input);
        assert.equal(records.listRecords('assignments').length, 1);
    });

    it('derives the same id on two devices', () => {
        const { records, input } = createLibrary();
        const otherContext = new MemoryRecords(new Date()).context;
        assert.equal(
            buildResourceAssignment(input, records.context)[0].id,
            buildResourceAssignment(input, otherContext)[0].id,
        );
    });
});

describe('buildDueDateUpdate', () => {
    it('makes an assignment available by its new due date', () => {
        const records = new MemoryRecords();
        const original = records.addRecord('assignments', { availableFrom: '2026-03-20', dueDate: '2026-03-25' });
        records.runBuilder(buildDueDateUpdate, { original, dueDate: '2026-03-10' });
        assert.equal(records.getRecord('assignments', original.id).availableFrom, '2026-03-10');
    });
});

describe('buildAssignmentRemoval', () => {
    it("removes the teach-back points of the assignment's results", () => {
        const { records, input } = createLibrary();
        const assignment = records.addRecord('assignments', input);
        const result = records.addRecord('activityResults', { assignmentId: assignment.id });
        records.addRecord('teachBackPoints', { patientId: input.patientId, resultId: result.id });
        records.runBuilder(buildAssignmentRemoval, assignment);
        assert.deepEqual(records.listRecords('teachBackPoints'), []);
    });

    it('marks the result and its history event as entered in error', () => {
        const { records, resource, input } = createLibrary();
        const assignment = records.addRecord('assignments', input);
        const result = records.addRecord('activityResults', { assignmentId: assignment.id });
        records.runBuilder(buildAssignmentCompletion, { assignment, resource, attemptId: result.id });
        records.runBuilder(buildAssignmentRemoval, records.getRecord('assignments', assignment.id));
        const affectedRecords = [...records.listRecords('activityResults'), ...records.listRecords('historyEvents')];
        assert.deepEqual(
            affectedRecords.map(({ enteredInError }) => enteredInError),
            [true, true],
        );
    });
});

describe('listAssignableResources', () => {
    it("lists the patient's disorders first, and the rest by name", () => {
        const records = new MemoryRecords();
        const disorders = ['Migraine', 'Insomnia', 'Asthma'].map((name) => records.addRecord('disorders', { name }));
        disorders.forEach(({ id }) => records.addRecord('resources', { disorderId: id }));
        const names = listAssignableResources([disorders[0].id], records).map(({ disorder }) => disorder.name);
        assert.deepEqual(names, ['Migraine', 'Asthma', 'Insomnia']);
    });
});
