import { i18n, type Language } from '@/locales/i18n';
import type { Reassignment, TimelineStep } from '@/services/generated';

import { FORMATTERS } from './formatters';

function getTranslator(language: Language) {
  return i18n.getFixedT(language, 'flowDetail', 'timeline');
}

/** A "manager" step has no approver if the initiator has no manager. */
export function getApproverName({ approver }: TimelineStep, language: Language): string {
  return approver?.name ?? getTranslator(language)('manager');
}

/** Says on whose behalf `step` is decided, and why it was rerouted or skipped. */
export function describeStepRouting(step: TimelineStep, language: Language): string[] {
  const t = getTranslator(language);
  const { onBehalfOf, routingReason, replacedApprover, skipReason } = step;
  const threshold = step.threshold && FORMATTERS[language].formatDecimal(step.threshold);
  return [
    onBehalfOf && t('onBehalfOf', { name: onBehalfOf.name }),
    routingReason && t(`routingReason.${routingReason}`, { name: replacedApprover?.name }),
    skipReason && t(`skipReason.${skipReason}`, { threshold }),
  ].filter((note) => note !== null);
}

export function describeReassignment(
  { actor, fromUser, toUser }: Reassignment,
  language: Language,
): string {
  const names = { actor: actor.name, from: fromUser.name, to: toUser.name };
  const key = actor.id === fromUser.id ? 'reassigned' : 'reassignedByOther';
  return getTranslator(language)(key, names);
}
