// The delete guard, and what deleting a disorder or a resource does to assignments.

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildDisorderDeletion, countAssignedPatients } from '@/domain/disorders/disorderChanges';
import { buildUpdate } from '@/domain/records';
import { buildResourceDeletion, countOpenAssignments } from '@/domain/resources/resourceDeletion';
import { buildUndo } from '@/domain/undo';
import { MemoryRecords } from '@/test/support/memoryRecords';

function createAssignedQuiz() {
    const records = new MemoryRecords();
    const quiz = records.addRecord('resources');
    const open = records.addRecord('assignments', { resourceId: quiz.id });
    const completed = records.addRecord('assignments', {
        resourceId: quiz.id,
        status: 'completed',
        completedAt: records.now.toISOString(),
    });
    return { records, quiz, disorderId: quiz.disorderId, open, completed };
}

function deletePatient(records: MemoryRecords, patientId: string) {
    records.applyChanges([buildUpdate('patients', records.getRecord('patients', patientId), { deleted: true })]);
}

describe('the delete guard', () => {
    it('counts a patient with two active links once', () => {
        const records = new MemoryRecords();
        const { patientId, disorderId } = records.addRecord('patientDisorders');
        records.addRecord('patientDisorders', { patientId, disorderId });
        records.addRecord('patientDisorders', { disorderId });

        assert.equal(countAssignedPatients(disorderId, records), 2);
    });

    it('does not count a resolved link', () => {
        const records = new MemoryRecords();
        const { disorderId } = records.addRecord('patientDisorders', { status: 'resolved' });

        assert.equal(countAssignedPatients(disorderId, records), 0);
    });

    it('does not count a deleted patient', () => {
        const records = new MemoryRecords();
        const { patientId, disorderId } = records.addRecord('patientDisorders');
        deletePatient(records, patientId);

        assert.equal(countAssignedPatients(disorderId, records), 0);
    });

    it('leaves an assigned disorder and its assignments unchanged', () => {
        const { records, disorderId } = createAssignedQuiz();
        records.addRecord('patientDisorders', { disorderId });

        assert.deepEqual(records.runBuilder(buildDisorderDeletion, disorderId), []);
    });
});

describe('deletion', () => {
    it('of a resource withdraws only its open assignments', () => {
        const { records, quiz, completed } = createAssignedQuiz();
        const unrelated = records.addRecord('assignments');

        records.runBuilder(buildResourceDeletion, quiz.id);

        assert.equal(records.getRecord('resources', quiz.id).deleted, true);
        assert.deepEqual(new Set(records.listRecords('assignments')), new Set([completed, unrelated]));
    });

    it('of a disorder hides its resources and withdraws their open assignments', () => {
        const { records, disorderId, completed } = createAssignedQuiz();

        records.runBuilder(buildDisorderDeletion, disorderId);

        assert.deepEqual(records.listRecords('resources'), []);
        assert.deepEqual(records.listRecords('assignments'), [completed]);
    });

    it("withdraws a deleted patient's assignment without counting it", () => {
        const { records, quiz, open } = createAssignedQuiz();
        deletePatient(records, open.patientId);
        assert.equal(countOpenAssignments([quiz], records), 0);

        records.runBuilder(buildResourceDeletion, quiz.id);

        assert.equal(records.getRecord('assignments', open.id).deleted, true);
    });

    it('is undone together with its withdrawals', () => {
        const { records, quiz, disorderId } = createAssignedQuiz();

        records.runBuilder(buildUndo, records.runBuilder(buildDisorderDeletion, disorderId));

        assert.deepEqual(records.listRecords('resources'), [quiz]);
        assert.equal(countOpenAssignments([quiz], records), 1);
    });
});
