import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../primitives/Button';
import { Banner } from './Banner';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends Omit<SheetProps, 'footer' | 'isDismissible'> {
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  /** The caller closes the sheet once the action has succeeded. */
  onConfirm: () => unknown;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
}

export function ConfirmationSheet({
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  isLoading = false,
  isConfirmDisabled,
  error,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        // The button stays on screen while the sheet closes, where a second tap must do nothing.
        onPress={() => sheetProps.isOpen && onConfirm()}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        isDisabled={isLoading}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return <Sheet {...sheetProps} isDismissible={!isLoading} footer={footer} />;
}
