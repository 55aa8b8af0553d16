// Renders a patient's progress report. Each part is capped, and says what it leaves out, so that it fits one page.

import type { TFunction } from 'i18next';

import { listComparisons, type ITrend } from '@/domain/assessments/trends';
import type { TLanguage } from '@/domain/languages';
import { formatPatientName } from '@/domain/patients/name';
import type { IProgressReport } from '@/domain/report/progressReport';
import type { IFormatters } from '@/services/formatting/formatters';
import type { IScoreText } from '@/services/formatting/scoreText';
import { html, type SafeHtml } from '@/services/printing/html';
import { PRINT_COLORS, renderPrintPage } from '@/services/printing/printPage';
import { renderTrendFigure } from '@/services/printing/trendFigure';

const MAX_DISORDER_COUNT = 4;
const MAX_TREND_COUNT = 3;
const MAX_EDUCATION_COUNT = 6;
const MAX_PLAN_TEXT_LENGTH = 260;

const REPORT_CSS = `
html { font-size: 8.5pt; }
h2 { margin: 0.8rem 0 0.25rem; font-size: 1.2rem; }
p { margin-bottom: 0.15rem; }
td { padding-block: 0.1rem; }
table { table-layout: fixed; }
.single-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.title-cell { width: 62%; }
tr:last-child td { border-bottom: 0; }
.trend { align-items: center; padding-block: 0.2rem; }
.trend svg { display: block; border-radius: 4pt; background: ${PRINT_COLORS.fill}; }
`;

interface IReportContext {
    language: TLanguage;
    clinicianName: string;
    now: Date;
    t: TFunction<'assessments'>;
    formatters: IFormatters;
    scoreText: IScoreText;
}

function renderCapped<TItem>(
    items: TItem[],
    maxCount: number,
    renderItems: (shownItems: TItem[]) => SafeHtml | SafeHtml[],
    { t }: IReportContext,
): SafeHtml {
    if (items.length === 0) {
        return html`<p class="muted">${t('report.nothing')}</p>`;
    }
    const hiddenCount = items.length - maxCount;
    return html`${renderItems(items.slice(0, maxCount))}
    ${hiddenCount > 0 && html`<p class="muted">${t('report.more', { hiddenCount })}</p>`}`;
}

function renderDisorders({ disorders }: IProgressReport, context: IReportContext): SafeHtml {
    const renderLine = ({ link, disorder }: IProgressReport['disorders'][number]): SafeHtml =>
        html`<p class="single-line">
            ${link.status === 'resolved' && html`<em>${context.t('report.resolved')}</em>`} ${disorder.code}
            ${disorder.name}
        </p>`;
    return renderCapped(disorders, MAX_DISORDER_COUNT, (shown) => shown.map(renderLine), context);
}

function renderAttendance(
    { attendance, nextAppointment }: IProgressReport,
    { t, formatters }: IReportContext,
): SafeHtml {
    const dateTime = nextAppointment && formatters.formatDateTime(nextAppointment.startsAt);
    return html`<p>${t('report.attendanceCounts', attendance)}</p>
        ${dateTime && html`<p>${t('report.nextAppointment', { dateTime })}</p>`}`;
}

function renderPlan({ plan }: IProgressReport, { t, formatters }: IReportContext): SafeHtml | SafeHtml[] {
    if (!plan) {
        return html`<p class="muted">${t('report.nothing')}</p>`;
    }
    const textsByLabel = {
        [t('report.goals')]: plan.goals,
        [t('report.interventions')]: plan.interventions,
        [t('report.reviewDate')]: plan.reviewDate ? formatters.formatLongDate(plan.reviewDate) : '',
    };
    return Object.entries(textsByLabel)
        .filter(([, text]) => text.trim() !== '')
        .map(([label, text]) => {
            const characters = Array.from(text.trim().replace(/\s*\n\s*/g, ' · '));
            const shownText = characters.slice(0, MAX_PLAN_TEXT_LENGTH).join('');
            const suffix = characters.length > MAX_PLAN_TEXT_LENGTH ? t('report.shortened') : '';
            return html`<p><strong>${label}</strong> ${shownText + suffix}</p>`;
        });
}

function renderTrend(trend: ITrend, { t, formatters, scoreText }: IReportContext): SafeHtml {
    const { scale, scores } = trend;
    const latest = scores[scores.length - 1];
    const target = scale.measure?.target ?? null;
    const period = { from: formatters.formatDate(scores[0].date), to: formatters.formatDate(latest.date) };
    return html`<div class="columns trend">
        <div>
            <p class="single-line"><strong>${scale.name}</strong></p>
            <p>
                ${t('report.latest')} <strong>${scoreText.describeScore(latest, scale)}</strong>
                ${target !== null && `(${t('target', { value: formatters.formatNumber(target) })})`}
            </p>
            <p>${listComparisons(trend).map((comparison) => `${scoreText.describeComparison(comparison, scale)}. `)}</p>
            <p class="muted">${t('report.period', { count: scores.length, ...period })}</p>
        </div>
        <div>${renderTrendFigure(trend, formatters.formatNumber)}</div>
    </div>`;
}

function renderEducationTable(
    entries: IProgressReport['completedEducation'],
    { t, formatters }: IReportContext,
): SafeHtml {
    const rows = entries.map(({ assignment, resource, bestResult }) => {
        const resultText =
            bestResult &&
            resource.activityKind === 'quiz' &&
            t(bestResult.passed ? 'report.passed' : 'report.notPassed', {
                score: formatters.formatPercent(bestResult.scorePct),
            });
        return html`<tr>
            <td class="single-line title-cell">${resource.title}</td>
            <td>${assignment.completedAt && formatters.formatDate(assignment.completedAt)}</td>
            <td>${resultText}</td>
        </tr>`;
    });
    return html`<table>
        ${rows}
    </table>`;
}

export function renderProgressReportPage(report: IProgressReport, context: IReportContext): string {
    const { patient, openFlagCount, trends, completedEducation, assignedEducationCount } = report;
    const { language, clinicianName, now, t, formatters } = context;
    const body = html`${openFlagCount > 0 && html`<p><strong>${t('report.openFlags', { count: openFlagCount })}</strong></p>`}
        <div class="columns">
            <section>
                <h2>${t('report.disorders')}</h2>
                ${renderDisorders(report, context)}
            </section>
            <section>
                <h2>${t('report.attendance')}</h2>
                ${renderAttendance(report, context)}
            </section>
        </div>
        <h2>${t('report.plan')}</h2>
        ${renderPlan(report, context)}
        <h2>${t('report.trends')}</h2>
        ${renderCapped(trends, MAX_TREND_COUNT, (shown) => shown.map((trend) => renderTrend(trend, context)), context)}
        <h2>${t('report.education', { completedCount: completedEducation.length, assignedEducationCount })}</h2>
        ${renderCapped(completedEducation, MAX_EDUCATION_COUNT, (shown) => renderEducationTable(shown, context), context)}`;
    return renderPrintPage({
        language,
        title: t('report.title'),
        subtitle: t('report.subject', { name: formatPatientName(patient), date: formatters.formatDate(patient.dob) }),
        details: [clinicianName, formatters.formatLongDate(now)],
        body,
        footer: t('notDiagnosis'),
        css: REPORT_CSS,
    });
}
