import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/composites/Banner';
import { FormLayout } from '@/components/layouts/FormLayout';
import type { FormDetail } from '@/services/generated';
import type { Draft } from '@/stores/drafts';

import { FieldCards } from './components/FieldCards';
import { FormFooter } from './components/FormFooter';
import { useDraftForm } from './hooks/useDraftForm';
import { ScrollAnchorsContext, useErrorScrolling } from './hooks/useErrorScrolling';
import { useSubmitDraft } from './hooks/useSubmitDraft';

export interface FormEditorProps {
  draftId: string;
  form: FormDetail;
  /** The draft to start from, or null for a blank form. */
  draft: Draft | null;
  /** The device's copy of the draft was corrupt. */
  wasUnreadable: boolean;
  /** A newer version of `form` exists. The editor then passes its draft to `onOutdated`. */
  isOutdated: boolean;
  onOutdated: (draft: Draft | null) => void;
}

export function FormEditor(props: FormEditorProps) {
  const { draftId, form, draft, wasUnreadable, isOutdated, onOutdated } = props;
  const { t } = useTranslation('formFill');
  const { formMethods, writer } = useDraftForm(draftId, form, draft);
  const { anchors, scrollRef, contentRef, scrollToFirstError } = useErrorScrolling(form.fields);
  const submission = useSubmitDraft({ draftId, form, formMethods, writer, scrollToFirstError });
  const saveStatus = useStore(writer.statusStore);

  useEffect(() => {
    if (isOutdated) onOutdated(writer.saveChanges());
  }, [isOutdated, onOutdated, writer]);

  const subtitle = t(saveStatus === 'saved' ? 'draft.saved' : 'draft.notSaved');
  return (
    <FormProvider {...formMethods}>
      <FormLayout
        title={form.name}
        subtitle={saveStatus === 'empty' ? form.category : subtitle}
        scrollRef={scrollRef}
        contentRef={contentRef}
        footer={<FormFooter form={form} writer={writer} submission={submission} />}
      >
        {!form.isActive && <Banner tone="warning" message={t('draft.retired')} />}
        {draft && draft.formVersion !== form.version && <Banner message={t('draft.formChanged')} />}
        {wasUnreadable && (
          <Banner tone="warning" message={t(draft ? 'draft.restored' : 'draft.unreadable')} />
        )}
        <ScrollAnchorsContext value={anchors}>
          <View
            className="gap-2.5"
            style={{ pointerEvents: submission.isSubmitting ? 'none' : 'auto' }}
          >
            <FieldCards fields={form.fields} queue={writer.uploadQueue} />
          </View>
        </ScrollAnchorsContext>
      </FormLayout>
    </FormProvider>
  );
}
