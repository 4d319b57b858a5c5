import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '@/components/layouts/FormLayout';
import { useOpenedDraft } from '@/hooks/drafts';
import { useFormDefinition } from '@/hooks/forms';
import type { StackScreenProps } from '@/navigation/routes';
import { isNotFoundError } from '@/services/ApiError';

import { FormSkeleton } from './components/FormSkeleton';
import { FormEditor, type FormEditorProps } from './FormEditor';

export function FormFillScreen({ route }: StackScreenProps<'FormFill'>) {
  const { formId, flowId } = route.params;
  // A deep link can change the parameters of the mounted screen.
  return <DraftLoader key={`${formId}/${flowId}`} formId={formId} flowId={flowId} />;
}

function DraftLoader({ formId, flowId }: StackScreenProps<'FormFill'>['route']['params']) {
  const { t } = useTranslation('formFill');
  const navigation = useNavigation<StackScreenProps<'FormFill'>['navigation']>();
  const [draftId] = useState(() => flowId ?? randomUUID());
  const formQuery = useFormDefinition(formId);
  const draftQuery = useOpenedDraft(draftId, flowId === undefined);
  const form = formQuery.data;
  const opened = draftQuery.data;

  useEffect(() => {
    if (opened?.status === 'submitted') navigation.replace('FlowDetail', { flowId: draftId });
  }, [opened, navigation, draftId]);

  // A cached form that is older than the draft would drop the values of its newer fields.
  if (form && opened?.status === 'open' && form.version >= (opened.draft?.formVersion ?? 0)) {
    const { draft, wasUnreadable } = opened;
    // The key restarts the editor when the user takes another device's version of the draft.
    return (
      <VersionedEditor
        key={draft?.updatedAt}
        draftId={draftId}
        form={form}
        draft={draft}
        wasUnreadable={wasUnreadable}
      />
    );
  }
  const pendingQuery = draftQuery.isError ? draftQuery : formQuery;
  return (
    <FormLayout
      title={form?.name ?? t('title')}
      query={{ ...pendingQuery, data: undefined }}
      isUnavailable={opened?.status === 'deleted' || isNotFoundError(formQuery.error)}
      skeleton={<FormSkeleton />}
    />
  );
}

type VersionedEditorProps = Omit<FormEditorProps, 'isOutdated' | 'onOutdated'>;

/** Moves the draft to a new editor when `form` becomes a newer version. */
function VersionedEditor({ form, draft, ...editorProps }: VersionedEditorProps) {
  const [edited, setEdited] = useState({ form, draft });
  const isOutdated = form.version !== edited.form.version;
  return (
    <FormEditor
      {...editorProps}
      key={edited.form.version}
      form={isOutdated ? edited.form : form}
      draft={edited.draft}
      isOutdated={isOutdated}
      onOutdated={(currentDraft) => setEdited({ form, draft: currentDraft })}
    />
  );
}
