import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormValues } from '@/forms/fields';
import { getAmounts } from '@/forms/values';
import { useRoutePreview } from '@/hooks/forms';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { FormDetail } from '@/services/generated';

// A chain can have 20 steps, and the note is in the pinned footer.
const MAX_NAME_COUNT = 4;

/** Says who would approve the form with the amounts typed so far. */
export function useRouteNote(form: FormDetail): string | undefined {
  const { t } = useTranslation('formFill');
  const routeFields = form.fields.filter(({ key }) => form.routeFieldKeys.includes(key));
  const amounts = useWatch({ compute: (values: FormValues) => getAmounts(routeFields, values) });
  const { data: route, isError } = useRoutePreview(form.id, useDebouncedValue(amounts));

  if (!route || isError) return undefined;
  if (!route.hasApprover) return t('route.noApprover');
  const names = route.steps.flatMap(({ approver, onBehalfOf, skipReason }) => {
    if (!approver || skipReason) return [];
    if (!onBehalfOf) return approver.name;
    return t('route.delegate', { name: approver.name, approver: onBehalfOf.name });
  });
  const hiddenCount = names.length - MAX_NAME_COUNT;
  const parts = names.slice(0, MAX_NAME_COUNT);
  if (hiddenCount > 0) parts.push(t('route.more', { count: hiddenCount }));
  return t('route.goesTo', { names: parts.join(t('route.separator')) });
}
