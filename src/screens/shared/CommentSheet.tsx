import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/composites/Banner';
import { LabeledInput } from '@/components/composites/LabeledInput';
import { Sheet, type SheetProps } from '@/components/composites/Sheet';
import { FooterActions } from '@/components/layouts/FooterActions';
import { Button, type ButtonVariant } from '@/components/primitives/Button';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { useRequestAction } from './hooks/useRequestAction';

const MAX_COMMENT_LENGTH = 2000;

interface CommentSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'description'
> {
  placeholder: string;
  /** Makes the comment required: a blank one shows this message and sends nothing. */
  requiredMessage?: string;
  confirmLabel: string;
  confirmVariant: ButtonVariant;
  action: ReturnType<typeof useRequestAction<string>>;
  /** Shown above the comment. */
  children?: ReactNode;
}

/** Confirms an action that takes a comment. The text survives a dismissal and a failure. */
export function CommentSheet({
  placeholder,
  requiredMessage,
  confirmLabel,
  confirmVariant,
  action,
  children,
  ...sheetProps
}: CommentSheetProps) {
  const { t } = useTranslation(['flowDetail', 'common']);
  const isOnline = useIsOnline();
  const [comment, setComment] = useState('');
  const [wasConfirmed, setWasConfirmed] = useState(false);
  const isRequired = requiredMessage !== undefined;
  const isMissing = isRequired && comment.trim() === '';

  async function confirm() {
    setWasConfirmed(true);
    // The button stays on screen while the sheet closes, where a second tap must do nothing.
    if (sheetProps.isOpen && !isMissing) await action.submit(comment.trim());
  }

  const footer = (
    <>
      {action.error ? <Banner tone="danger" message={action.error} /> : null}
      <FooterActions note={isOnline ? undefined : t('common:needsConnection')}>
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isLoading={action.isSubmitting}
          isDisabled={!isOnline}
          onPress={confirm}
        />
      </FooterActions>
    </>
  );

  return (
    <Sheet {...sheetProps} isDismissible={!action.isSubmitting} footer={footer}>
      {children}
      <LabeledInput
        label={t(isRequired ? 'comment' : 'optionalComment')}
        isRequired={isRequired}
        error={wasConfirmed && isMissing ? requiredMessage : undefined}
        placeholder={placeholder}
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </Sheet>
  );
}
