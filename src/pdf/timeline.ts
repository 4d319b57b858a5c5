import { describeReassignment, describeStepRouting, getApproverName } from '@/formatting/steps';
import type { Reassignment, TimelineStep } from '@/services/generated';

import { formatTimestamp, getTranslator, type DocumentContext } from './documentContext';
import { html, renderText, type Markup } from './html';

function renderComment(comment: string | null): Markup | null {
  return comment === null ? null : html`<blockquote>${renderText(comment)}</blockquote>`;
}

function renderNote(note: string): Markup {
  return html`<p class="muted">${note}</p>`;
}

function renderReassignment(context: DocumentContext, reassignment: Reassignment): Markup {
  const description = describeReassignment(reassignment, context.language);
  const time = formatTimestamp(context, reassignment.createdAt);
  return html`${renderNote(`${description} · ${time}`)}${renderComment(reassignment.comment)}`;
}

function renderStep(context: DocumentContext, step: TimelineStep): Markup {
  const { language } = context;
  return html`<tr>
    <td class="index muted">${step.position}</td>
    <td>
      <strong>${renderText(getApproverName(step, language))}</strong>
      ${describeStepRouting(step, language).map(renderNote)} ${renderComment(step.comment)}
      ${step.reassignments.map((reassignment) => renderReassignment(context, reassignment))}
    </td>
    <td class="decision ${step.status}">
      ${getTranslator(context)(`common:status.${step.status}`)}
    </td>
    <td class="timestamp">${formatTimestamp(context, step.actedAt)}</td>
  </tr>`;
}

export function renderTimeline(context: DocumentContext): Markup {
  const t = getTranslator(context);
  return html`<table class="timeline">
    <thead>
      <tr>
        <th class="index">#</th>
        <th>${t('approverColumn')}</th>
        <th>${t('decisionColumn')}</th>
        <th class="timestamp">${t('dateColumn')}</th>
      </tr>
    </thead>
    <tbody>
      ${context.flow.steps.map((step) => renderStep(context, step))}
    </tbody>
  </table>`;
}
