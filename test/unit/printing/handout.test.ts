// What a take-home handout offers, and the page that it prints.

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { getFullHandout } from '@/domain/handout/handout';
import { I18N_BY_LANGUAGE } from '@/locales/i18n';
import { createFormatters } from '@/services/formatting/formatters';
import { HANDOUT_NAMESPACES, renderHandoutPage } from '@/services/printing/handoutPage';
import { QuizScenario } from '@/test/support/quizScenario';

const ARTICLE_FIELDS = {
    type: 'document',
    activityKind: null,
    title: 'About worry',
    articleMarkdown: 'Worry is **common**.',
} as const;

const ESCAPED_LAST_NAMES = {
    "D'Arcy-Núñez": 'D&#39;Arcy-Núñez',
    司马: '司马',
    '=1+1 Smith': '=1+1 Smith',
    '<b>Lee': '&lt;b&gt;Lee',
    '&lt;b&gt;Lee': '&amp;lt;b&amp;gt;Lee',
};

let scenario: QuizScenario;

beforeEach(() => {
    scenario = new QuizScenario();
});

function getHandout() {
    return getFullHandout(scenario.patient.id, scenario.records.now, scenario.records);
}

function getPreselectionByTitle() {
    return Object.fromEntries(
        getHandout().resources.map(({ content, isPreselected }) => [content.resource.title, isPreselected]),
    );
}

function addPatientRecord(table, fields) {
    return scenario.records.addRecord(table, { patientId: scenario.patient.id, ...fields });
}

function assignExercise(stepTexts, fields = {}) {
    const exercise = scenario.addResource({ activityKind: 'exercise', title: 'Slow breathing', ...fields });
    stepTexts.forEach((text, order) =>
        scenario.records.addRecord('exerciseSteps', { resourceId: exercise.id, order, text }),
    );
    scenario.assignResource(exercise);
}

function renderPage(clinicianName = 'Dr. Ada Reyes') {
    const handout = getHandout();
    const language = handout.patient.preferredLanguage;
    const i18n = I18N_BY_LANGUAGE[language];
    return renderHandoutPage(handout, {
        clinicianName,
        now: scenario.records.now,
        t: i18n.getFixedT(null, HANDOUT_NAMESPACES),
        formatters: createFormatters(language, i18n.t),
    });
}

test("assigned resources are preselected, and the disorder's others are only offered", () => {
    addPatientRecord('patientDisorders', { disorderId: scenario.quiz.disorderId });
    scenario.addResource(ARTICLE_FIELDS);
    assignExercise(['Breathe in']);
    assert.deepEqual(getPreselectionByTitle(), { 'About worry': false, 'Slow breathing': true });
});

test("the disorder's resources are preselected when nothing printable is assigned", () => {
    addPatientRecord('patientDisorders', { disorderId: scenario.quiz.disorderId });
    scenario.addResource(ARTICLE_FIELDS);
    assert.deepEqual(getPreselectionByTitle(), { 'About worry': true });
});

test('the next appointment is the earliest scheduled one in the future', () => {
    addPatientRecord('appointments', { startsAt: '2026-03-01T09:00:00Z' });
    addPatientRecord('appointments', { startsAt: '2026-03-03T09:00:00Z', status: 'cancelled' });
    addPatientRecord('appointments', { startsAt: '2026-03-20T09:00:00Z' });
    const expected = addPatientRecord('appointments', { startsAt: '2026-03-10T09:00:00Z' });
    assert.equal(getHandout().nextAppointment, expected);
});

test('an exercise prints a week of checkboxes for each step', async () => {
    assignExercise(['Breathe in', 'Breathe out']);
    assert.equal((await renderPage()).match(/class="checkbox"/g).length, 14);
});

test("an article prints in the patient's language", async () => {
    const translations = { es: { title: 'La preocupación', articleMarkdown: 'Es **común**.' } };
    scenario.assignResource(scenario.addResource({ ...ARTICLE_FIELDS, translations }));
    scenario.updateRecord('patients', scenario.patient.id, { preferredLanguage: 'es' });
    const page = await renderPage();
    assert.match(page, /Es <strong>común<\/strong>/);
    assert.doesNotMatch(page, /worry|inglés/i);
});

test('an untranslated article says which language it is in', async () => {
    scenario.assignResource(scenario.addResource(ARTICLE_FIELDS));
    scenario.updateRecord('patients', scenario.patient.id, { preferredLanguage: 'es' });
    assert.match(await renderPage(), /Solo en inglés/);
});

test('an untranslated article is tagged with its own language', async () => {
    scenario.assignResource(scenario.addResource(ARTICLE_FIELDS));
    scenario.updateRecord('patients', scenario.patient.id, { preferredLanguage: 'es' });
    assert.match(await renderPage(), /<div class="article" lang="en">/);
});

for (const [lastName, escapedName] of Object.entries(ESCAPED_LAST_NAMES)) {
    test(`the last name ${lastName} prints as text`, async () => {
        scenario.updateRecord('patients', scenario.patient.id, { lastName });
        assert.ok((await renderPage()).includes(`>Rui ${escapedName}<`));
    });
}

test('markup in any printed field stays text', async () => {
    const markup = '<script>alert(1)</script>';
    scenario.assignResource(
        scenario.addResource({ ...ARTICLE_FIELDS, title: markup, articleMarkdown: markup, sourceNote: markup }),
    );
    assignExercise([markup], { description: markup });
    addPatientRecord('treatmentPlans', { goals: markup });
    addPatientRecord('appointments', { startsAt: '2026-03-10T09:00:00Z', purpose: markup });
    const page = await renderPage(markup);
    assert.doesNotMatch(page, /<script/);
    assert.equal(page.match(/&lt;script&gt;/g).length, 8);
});
