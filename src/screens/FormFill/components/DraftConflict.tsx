import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/composites/Banner';
import { Sheet } from '@/components/composites/Sheet';
import { Button } from '@/components/primitives/Button';
import { Typography } from '@/components/primitives/Typography';
import { useFormatters } from '@/formatting/formatters';
import type { FormField, FormValues } from '@/forms/fields';
import { useReplaceOpenedDraft } from '@/hooks/drafts';
import { useLanguage } from '@/locales/i18n';
import type { Draft } from '@/stores/drafts';
import type { DraftWriter } from '@/stores/drafts/DraftWriter';

import { listDifferences, type Difference } from '../differences';

interface DraftConflictProps {
  fields: FormField[];
  writer: DraftWriter;
  /** The user kept this device's version, which the server does not have yet. */
  onKept: () => void;
}

interface Comparison {
  otherDraft: Draft;
  differences: Difference[];
}

/** Says that another device changed the draft, and lets the user choose a version. */
export function DraftConflict({ fields, writer, onKept }: DraftConflictProps) {
  const { t } = useTranslation(['formFill', 'errors']);
  const language = useLanguage();
  const { getValues } = useFormContext<FormValues>();
  const replaceOpenedDraft = useReplaceOpenedDraft();
  const conflictingDraft = useStore(writer.conflictStore);
  // A snapshot, so that the choice applies to the version that the user saw.
  const [comparison, setComparison] = useState<Comparison | null>(null);

  function compareVersions(otherDraft: Draft) {
    const own = { values: getValues(), uploads: writer.uploadQueue.uploads };
    const differences = listDifferences(fields, own, otherDraft, language);
    setComparison({ otherDraft, differences });
  }

  function keepOwnVersion(otherDraft: Draft) {
    writer.keepOwnVersion(otherDraft);
    onKept();
  }

  async function takeOtherVersion(otherDraft: Draft) {
    // The other version opens even if the device fails to delete its own.
    await Promise.allSettled([writer.delete()]);
    await replaceOpenedDraft(otherDraft);
  }

  return (
    <>
      {conflictingDraft && (
        <Banner
          tone="danger"
          message={t('errors:draft_changed')}
          action={{
            label: t('conflict.compare'),
            onPress: () => compareVersions(conflictingDraft),
          }}
        />
      )}
      {comparison && (
        <ComparisonSheet
          {...comparison}
          onKeepOwn={keepOwnVersion}
          onTakeOther={takeOtherVersion}
          onClosed={() => setComparison(null)}
        />
      )}
    </>
  );
}

interface ComparisonSheetProps extends Comparison {
  onKeepOwn: (otherDraft: Draft) => unknown;
  onTakeOther: (otherDraft: Draft) => unknown;
  onClosed: () => void;
}

/** Opens when it is mounted. */
function ComparisonSheet(props: ComparisonSheetProps) {
  const { otherDraft, differences, onKeepOwn, onTakeOther, onClosed } = props;
  const { t } = useTranslation('formFill', { keyPrefix: 'conflict' });
  const { formatDateTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(true);

  function chooseVersion(onChoose: (otherDraft: Draft) => unknown) {
    // The buttons stay on screen while the sheet closes, where a second tap must do nothing.
    if (!isOpen) return;
    setIsOpen(false);
    onChoose(otherDraft);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      title={t('title')}
      footer={
        <>
          <Button label={t('keepOwn')} onPress={() => chooseVersion(onKeepOwn)} />
          <Button
            label={t('takeOther')}
            variant="secondary"
            onPress={() => chooseVersion(onTakeOther)}
          />
        </>
      }
    >
      <Typography variant="detail" color="textMuted">
        {t('description', { time: formatDateTime(otherDraft.updatedAt) })}
      </Typography>
      {differences.map(({ field, ownText, otherText }) => (
        <View key={field.key} className="gap-1.5">
          <Typography variant="label">{field.label}</Typography>
          <View className="flex-row gap-2">
            <Answer source={t('thisPhone')} text={ownText} />
            <Answer source={t('otherDevice')} text={otherText} />
          </View>
        </View>
      ))}
    </Sheet>
  );
}

function Answer({ source, text }: { source: string; text: string }) {
  const { t } = useTranslation('formFill');
  return (
    <View className="flex-1 gap-0.5 rounded-tile bg-input px-3 py-2.5">
      <Typography variant="caption" color="textMuted">
        {source}
      </Typography>
      <Typography variant="detail" color={text ? 'text' : 'textMuted'} selectable>
        {text || t('conflict.blank')}
      </Typography>
    </View>
  );
}
