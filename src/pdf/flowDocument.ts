import { FORMATTERS } from '@/formatting/formatters';
import type { FlowDetail } from '@/services/generated';

import { formatTimestamp, getTranslator, type DocumentContext } from './documentContext';
import { html, Markup, renderText } from './html';
import { buildStylesheet } from './stylesheet';
import { renderTimeline } from './timeline';
import { renderEntry, renderValues } from './values';

export function getPdfName({ formName, number }: FlowDetail): string {
  return `${formName} ${number}.pdf`;
}

function renderHeader(context: DocumentContext): Markup {
  const { flow } = context;
  const t = getTranslator(context);
  return html`
    <header>
      <p class="organization">${renderText(flow.organizationName)}</p>
      <p class="muted">${t('number', { number: flow.number })}</p>
    </header>
    <div class="heading">
      <div>
        <h1>${renderText(flow.formName)}</h1>
        ${flow.title !== null && html`<p class="subtitle">${renderText(flow.title)}</p>`}
      </div>
      <p class="status">${t('common:status.completed')}</p>
    </div>
  `;
}

function renderSummary(context: DocumentContext): Markup {
  const { flow, language } = context;
  const t = getTranslator(context);
  const email = html`<p class="muted">${flow.initiatorEmail}</p>`;
  const total = flow.totalAmount && FORMATTERS[language].formatAmount(flow.totalAmount);
  return html`
    <dl class="summary">
      ${renderEntry(t('initiator'), html`${renderText(flow.initiator.name)}${email}`)}
      ${renderEntry(t('submitted'), formatTimestamp(context, flow.submittedAt))}
      ${renderEntry(t('completed'), formatTimestamp(context, flow.finishedAt))}
      ${total && renderEntry(t('flowDetail:values.total'), total, 'total')}
    </dl>
  `;
}

/** Returns the printable document of a completed flow. */
export function buildFlowHtml(context: DocumentContext): string {
  const { flow, language, timeZone } = context;
  const t = getTranslator(context);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${flow.formName} #${flow.number}</title>
        ${new Markup(`<style>${buildStylesheet(flow.number)}</style>`)}
      </head>
      <body>
        ${renderHeader(context)} ${renderSummary(context)}
        <h2>${t('details')}</h2>
        ${renderValues(context)}
        <h2>${t('flowDetail:timeline.title')}</h2>
        ${renderTimeline(context)}
        <footer>${t('footer', { timeZone, version: flow.formVersion })}</footer>
      </body>
    </html>`.source;
}
