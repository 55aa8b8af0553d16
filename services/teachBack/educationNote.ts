// Writes a visit as a plain-text education note, for pasting into another system's chart.

import type { TFunction } from 'i18next';

import { selectBestResult } from '@/domain/activities/results';
import type { TLanguage } from '@/domain/languages';
import { formatPatientName } from '@/domain/patients/name';
import { localizeRecord } from '@/domain/resources/content';
import { getResourceFormat } from '@/domain/resources/format';
import { isAnsweredCorrectly, isPointOpen } from '@/domain/teachBack/points';
import type { IFinishedItem, IVisitPoint, IVisitSummary } from '@/domain/teachBack/visitSummary';
import type { IFormatters } from '@/services/formatting/formatters';

export const NOTE_NAMESPACES = ['teachBack', 'activities', 'common'] as const;

interface INoteContext {
    clinicianName: string;
    /** The clinician's language, which `t` and `formatters` must also use. */
    language: TLanguage;
    t: TFunction<typeof NOTE_NAMESPACES>;
    formatters: IFormatters;
}

function formatFinishedItem(
    { resource, quizResults }: IFinishedItem,
    { language, t, formatters }: INoteContext,
): string {
    const { formatPercent } = formatters;
    const bestResult = selectBestResult(quizResults);
    const parts = [
        `- ${t(`common:resourceFormats.${getResourceFormat(resource)}`)}: ${localizeRecord(resource, language).title}`,
        bestResult &&
            t(bestResult.passed ? 'note.passed' : 'note.notPassed', { score: formatPercent(bestResult.scorePct) }),
        quizResults.length > 1 &&
            t('visit.attempts', { count: quizResults.length, score: formatPercent(quizResults[0].scorePct) }),
    ];
    return parts.filter(Boolean).join('; ');
}

function formatPoint({ point, answerStatus }: IVisitPoint, { language, t }: INoteContext): string {
    const { prompt, options, correctIndex } = localizeRecord(point.question, language);
    const lines = [
        `- ${prompt} (${t(`answerStatuses.${answerStatus}`)})`,
        t('activities:attempts.answered', { answer: options[point.answerIndex] }),
        !isAnsweredCorrectly(point) && t('activities:attempts.correctAnswer', { answer: options[correctIndex] }),
        point.outcome ? t('note.outcome', { outcome: t(`outcomes.${point.outcome}`) }) : t('point.notRecorded'),
        point.learner && t('note.learner', { learner: t(`learners.${point.learner}`) }),
    ];
    return lines.filter(Boolean).join('\n  ');
}

function formatList(heading: string, entries: string[]): string {
    return entries.length > 0 ? [heading, ...entries].join('\n') : '';
}

export function formatEducationNote(summary: IVisitSummary, context: INoteContext): string {
    const { visit, patient, disorders, finishedItems, points } = summary;
    const { clinicianName, language, t, formatters } = context;
    const topics = disorders.map((disorder) => localizeRecord(disorder, language).name).join(', ');
    const validItems = finishedItems.filter((item) => !item.isEnteredInError);
    const openCount = points.filter(({ point }) => isPointOpen(point)).length;
    const headerLines = [
        t('note.patient', { name: formatPatientName(patient), dob: formatters.formatDate(patient.dob) }),
        t('note.date', { date: formatters.formatDateTime(visit.startedAt) }),
        t('note.clinician', { name: clinicianName }),
        t('note.language', { language: t(`common:languages.${patient.preferredLanguage}`) }),
        topics && t('note.topics', { topics }),
    ];
    const blocks = [
        formatList(t('note.heading'), headerLines.filter(Boolean)),
        formatList(
            t('note.completed'),
            validItems.map((item) => formatFinishedItem(item, context)),
        ),
        formatList(
            t('note.points'),
            points.map((point) => formatPoint(point, context)),
        ),
        openCount > 0 && t('note.plan', { count: openCount }),
    ];
    return blocks.filter(Boolean).join('\n\n');
}
