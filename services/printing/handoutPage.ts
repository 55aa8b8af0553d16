// Renders a take-home handout as a printable page, in the patient's language and text size.

import type { TFunction } from 'i18next';

import { renderArticle } from '@/domain/articles/renderArticle';
import type { IHandout, IHandoutResource } from '@/domain/handout/handout';
import type { TLanguage } from '@/domain/languages';
import { formatPatientName } from '@/domain/patients/name';
import { getTextLanguage, localizeRecord } from '@/domain/resources/content';
import { getLanguageFallback } from '@/domain/resources/languageFallback';
import type { TRecord } from '@/domain/tables';
import type { IFormatters } from '@/services/formatting/formatters';
import { createHandoutCss } from '@/services/printing/handoutStyles';
import { html, renderParagraphs, SafeHtml } from '@/services/printing/html';
import { renderPrintPage } from '@/services/printing/printPage';

export const HANDOUT_NAMESPACES = ['print', 'activities'] as const;

const DAY_NUMBERS = [1, 2, 3, 4, 5, 6, 7];

/** `t` and `formatters` must use the patient's language. */
interface IHandoutContext {
    clinicianName: string;
    now: Date;
    t: TFunction<typeof HANDOUT_NAMESPACES>;
    formatters: IFormatters;
}

function renderPanel(title: string, body: SafeHtml | SafeHtml[]): SafeHtml {
    return html`<section class="panel">
        <h2>${title}</h2>
        ${body}
    </section>`;
}

function renderAppointment(
    { startsAt, purpose }: TRecord<'appointments'>,
    { t, formatters }: IHandoutContext,
): SafeHtml {
    const startLines = html`${formatters.formatWeekdayDate(startsAt)}<br />${formatters.formatTime(startsAt)}`;
    return renderPanel(
        t('handout.appointment'),
        html`<p><strong>${startLines}</strong></p>
            ${renderParagraphs(purpose)}`,
    );
}

function renderStepTable(steps: { text: string; language: TLanguage }[], { t }: IHandoutContext): SafeHtml {
    const dayHeaders = DAY_NUMBERS.map((number) => html`<th class="day">${t('handout.day', { number })}</th>`);
    const checkboxes = DAY_NUMBERS.map(() => html`<td class="day"><div class="checkbox"></div></td>`);
    const rows = steps.map(
        ({ text, language }, index) =>
            html`<tr>
                <td class="number">${index + 1}</td>
                <td lang="${language}">${text}</td>
                ${checkboxes}
            </tr>`,
    );
    return html`<p>${t('handout.exerciseHint')}</p>
        <table>
            <thead>
                <tr>
                    <th colspan="2">${t('handout.step')}</th>
                    ${dayHeaders}
                </tr>
            </thead>
            <tbody>
                ${rows}
            </tbody>
        </table>`;
}

async function renderResource(
    { content, format }: IHandoutResource,
    language: TLanguage,
    context: IHandoutContext,
): Promise<SafeHtml> {
    const resource = localizeRecord(content.resource, language);
    const fallback = getLanguageFallback(content, language);
    const fallbackText = fallback && context.t(`activities:viewer.fallback.${fallback}.${resource.language}`);
    const { sourceNote } = resource;
    const sourceText = sourceNote ? context.t('activities:viewer.source', { sourceNote }) : '';
    const languages = { language, sourceLanguage: resource.language };
    const steps = content.steps.map((step) => ({
        text: localizeRecord(step, language).text,
        language: getTextLanguage(step, 'text', languages),
    }));
    const body =
        format === 'article'
            ? html`<div class="article" lang="${getTextLanguage(resource, 'articleMarkdown', languages)}">
                  ${new SafeHtml(await renderArticle(resource.articleMarkdown ?? '', resource.figures))}
              </div>`
            : html`<div lang="${getTextLanguage(resource, 'description', languages)}">
                      ${renderParagraphs(resource.description)}
                  </div>
                  ${renderStepTable(steps, context)}`;
    return html`<section class="resource ${format === 'exercise' && 'exercise'}">
        <h2 lang="${getTextLanguage(resource, 'title', languages)}">${resource.title}</h2>
        ${fallbackText && html`<p class="fallback">${fallbackText}</p>`} ${body}
        <div class="source">${renderParagraphs(sourceText)}</div>
    </section>`;
}

export async function renderHandoutPage(handout: IHandout, context: IHandoutContext): Promise<string> {
    const { patient, resources, goals, nextAppointment } = handout;
    const { clinicianName, now, t, formatters } = context;
    const language = patient.preferredLanguage;
    const panels = [
        nextAppointment && renderAppointment(nextAppointment, context),
        goals && renderPanel(t('handout.goals'), renderParagraphs(goals)),
    ];
    const sections = await Promise.all(resources.map((resource) => renderResource(resource, language, context)));
    return renderPrintPage({
        language,
        title: t('handout.title'),
        subtitle: formatPatientName(patient),
        details: [clinicianName, formatters.formatLongDate(now)],
        body: html`<div class="columns">${panels}</div>
            ${sections}`,
        css: createHandoutCss(patient.textSize),
    });
}
