// A patient with an assigned four-question quiz and a started visit, for unit tests of the education rules.

import { randomUUID } from 'node:crypto';

import {
    buildQuizSave,
    createQuizAttempt,
    resumeQuizAttempt,
    type IQuizAttempt,
} from '@/domain/activities/quizAttempt';
import { buildResultCorrection } from '@/domain/activities/results';
import { getProgressState } from '@/domain/assignments/progress';
import { MINUTE_MS } from '@/domain/durations';
import { buildUpdate } from '@/domain/records';
import { getResourceContent } from '@/domain/resources/content';
import type { TRecord, TTableName } from '@/domain/tables';
import { buildReviewAnswers } from '@/domain/teachBack/pointChanges';
import { listReviewPoints } from '@/domain/teachBack/points';
import { buildVisitEnd, buildVisitStart } from '@/domain/teachBack/visits';
import { MemoryRecords } from '@/test/support/memoryRecords';
import type { TTestFields } from '@/test/support/recordBuilders';

/** The option indexes of every question in the scenario. */
export const CORRECT_INDEX = 0;
export const WRONG_INDEX = 1;

export const ALL_CORRECT = [CORRECT_INDEX, CORRECT_INDEX, CORRECT_INDEX, CORRECT_INDEX];
export const LAST_WRONG = [CORRECT_INDEX, CORRECT_INDEX, CORRECT_INDEX, WRONG_INDEX];
export const ALL_WRONG = [WRONG_INDEX, WRONG_INDEX, WRONG_INDEX, WRONG_INDEX];

export class QuizScenario {
    readonly records = new MemoryRecords();
    readonly quiz = this.records.addRecord('resources');
    readonly questions = [1, 2, 3, 4].map((number) => this.addQuestion(number));
    patient: TRecord<'patients'>;
    assignment: TRecord<'assignments'>;
    visitId: string;

    constructor() {
        this.switchToNewPatient();
    }

    get target() {
        return { assignmentId: this.assignment.id, visitId: this.visitId };
    }

    switchToNewPatient() {
        this.patient = this.records.addRecord('patients');
        this.assignment = this.assignResource(this.quiz);
        this.visitId = this.records.runBuilder(buildVisitStart, this.patient.id)[0].id;
    }

    addQuestion(number: number) {
        return this.records.addRecord('questions', {
            resourceId: this.quiz.id,
            order: number,
            prompt: `Question ${number}`,
        });
    }

    addResource(fields: TTestFields<'resources'>) {
        return this.records.addRecord('resources', { disorderId: this.quiz.disorderId, ...fields });
    }

    assignResource(resource: TRecord<'resources'>, fields: TTestFields<'assignments'> = {}) {
        return this.records.addRecord('assignments', {
            patientId: this.patient.id,
            resourceId: resource.id,
            ...fields,
        });
    }

    updateRecord<TName extends TTableName>(table: TName, id: string, fields: TTestFields<TName>) {
        this.records.applyChanges([buildUpdate(table, this.records.getRecord(table, id)!, fields)]);
    }

    advanceClock(durationMs = MINUTE_MS) {
        this.records.now = new Date(this.records.now.getTime() + durationMs);
    }

    startNextVisit() {
        this.records.runBuilder(buildVisitEnd, this.visitId);
        this.advanceClock();
        this.visitId = this.records.runBuilder(buildVisitStart, this.patient.id)[0].id;
    }

    /** Opens the quiz as the runner does, resuming any saved answers. */
    openQuiz() {
        const content = getResourceContent(this.records.getRecord('resources', this.quiz.id)!, this.records);
        return resumeQuizAttempt(
            createQuizAttempt(content, randomUUID()),
            getProgressState(this.assignment.id, this.records),
        );
    }

    /** Saves `answers` a minute later. Returns the result if they finish the quiz. */
    saveAnswers(answers: number[], attempt: IQuizAttempt = this.openQuiz()) {
        this.advanceClock();
        this.records.runBuilder(buildQuizSave, { ...this.target, language: 'en', attempt: { ...attempt, answers } });
        return this.records.getRecord('activityResults', attempt.id)!;
    }

    markEnteredInError(resultId: string, enteredInError = true) {
        this.records.runBuilder(buildResultCorrection, { resultId, enteredInError });
    }

    listReviewPoints() {
        return listReviewPoints({ patientId: this.patient.id, visitId: this.visitId }, this.records);
    }

    saveReviewAnswers(answers: number[]) {
        return this.records.runBuilder(buildReviewAnswers, {
            visitId: this.visitId,
            openPoints: this.listReviewPoints(),
            answers,
        });
    }
}
