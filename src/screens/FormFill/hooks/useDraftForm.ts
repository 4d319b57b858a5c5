import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import { invalidateKeys } from '@/cache/invalidation';
import { isAttachmentField, type FormField, type FormValues } from '@/forms/fields';
import { createInitialValues, getAttachmentValue } from '@/forms/initialValues';
import { createFormSchema } from '@/forms/validation';
import { isBlank } from '@/forms/values';
import { queryKeys } from '@/hooks/queryKeys';
import { useRunUploads } from '@/hooks/uploads';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { usePlatform } from '@/platform/PlatformProvider';
import type { FormDetail } from '@/services/generated';
import type { Draft } from '@/stores/drafts';
import { DraftWriter } from '@/stores/drafts/DraftWriter';

export type FormMethods = UseFormReturn<FormValues>;

function createInitialState(fields: FormField[], draft: Draft | null) {
  const defaultValues = createInitialValues(fields, draft?.values ?? {}, draft?.uploads ?? []);
  const referencedIds = fields
    .filter(isAttachmentField)
    .flatMap<unknown>(({ key }) => defaultValues[key]);
  return {
    defaultValues,
    uploads: draft?.uploads.filter(({ id }) => referencedIds.includes(id)) ?? [],
    resolver: yupResolver(createFormSchema(fields)) as Resolver<FormValues>,
  };
}

/** Creates the form state of `draft`, and keeps it saved and its files uploading. */
export function useDraftForm(draftId: string, form: FormDetail, draft: Draft | null) {
  const userId = useCurrentUser().id;
  const { fileStore } = usePlatform();
  const queryClient = useQueryClient();
  const [{ defaultValues, uploads, resolver }] = useState(() =>
    createInitialState(form.fields, draft),
  );
  const formMethods = useForm<FormValues>({
    defaultValues,
    resolver,
    // A keystroke only clears its field's error: see `useFieldValue`.
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });
  const [writer] = useState(
    () =>
      new DraftWriter({
        userId,
        draftId,
        form,
        openedDraft: draft,
        uploads,
        fileStore,
        getValues: () => formMethods.getValues(),
        onSynced: () => void invalidateKeys(queryClient, [queryKeys.flowLists]),
      }),
  );

  useAutosave(formMethods, writer);
  useAttachmentValues(form.fields, formMethods, writer);
  useRunUploads(writer.uploadQueue);
  return { formMethods, writer };
}

function useAutosave({ subscribe }: FormMethods, writer: DraftWriter): void {
  useEffect(() => {
    writer.open();
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => writer.scheduleSave(),
    });
    // The system may kill the app at any time once it has left the foreground.
    const appStateSubscription = AppState.addEventListener('change', () => writer.saveChanges());
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      writer.close();
    };
  }, [subscribe, writer]);
}

/** Mirrors the upload queue into the values of the file, image and signature fields. */
function useAttachmentValues(
  fields: FormField[],
  { setValue, clearErrors }: FormMethods,
  writer: DraftWriter,
): void {
  useEffect(
    () =>
      writer.uploadQueue.store.subscribe(({ uploads }, previousState) => {
        if (uploads === previousState.uploads) return;
        for (const field of fields.filter(isAttachmentField)) {
          const value = getAttachmentValue(field, uploads);
          setValue(field.key, value);
          if (!isBlank(value)) clearErrors(field.key);
        }
        void writer.save();
      }),
    [fields, setValue, clearErrors, writer],
  );
}
