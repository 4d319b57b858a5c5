import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { Banner } from '@/components/composites/Banner';
import { FooterActions } from '@/components/layouts/FooterActions';
import { ScreenFrame } from '@/components/layouts/ScreenFrame';
import { Button } from '@/components/primitives/Button';
import { Typography } from '@/components/primitives/Typography';
import { usePlatform } from '@/platform/PlatformProvider';
import type { SignaturePadHandle } from '@/platform/views';
import tokens from '@/theme/tokens.json';

// A signature is dark on white in both color schemes, as it will be in the PDF.
export const PAPER_COLOR = tokens.colors.light.card;
const INK_COLOR = tokens.colors.light.text;

interface SignatureModalProps {
  title: string;
  /** Receives a base64 PNG. If it rejects, the drawing stays on the pad. */
  onSave: (base64: string) => Promise<void>;
  onClose: () => void;
}

/** A full-screen pad: inside the form, drawing would scroll the page. */
export function SignatureModal({ title, onSave, onClose }: SignatureModalProps) {
  const { t } = useTranslation('formFill');
  const { SignaturePad } = usePlatform();
  const padRef = useRef<SignaturePadHandle>(null);
  const [hasStroke, setHasStroke] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function clearPad() {
    padRef.current?.clear();
    setHasStroke(false);
  }

  async function saveSignature() {
    try {
      const base64 = await padRef.current?.readPng();
      if (base64) await onSave(base64);
      onClose();
    } catch {
      setHasFailed(true);
    }
  }

  const footer = (
    <FooterActions>
      <Button
        variant="secondary"
        label={t('field.clear')}
        isDisabled={!hasStroke}
        onPress={clearPad}
      />
      <Button label={t('signature.use')} isDisabled={!hasStroke} onPress={saveSignature} />
    </FooterActions>
  );

  return (
    <Modal
      aria-label={title}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ScreenFrame title={title} onBack={onClose} footer={footer}>
        <View className="flex-1 justify-center gap-3 px-gutter pb-4">
          <View className="max-h-80 flex-1 overflow-hidden rounded-card">
            <SignaturePad
              ref={padRef}
              accessibilityLabel={t('signature.pad')}
              penColor={INK_COLOR}
              backgroundColor={PAPER_COLOR}
              onStrokeEnd={() => setHasStroke(true)}
            />
          </View>
          <Typography variant="detail" color="textMuted" className="text-center">
            {t('signature.hint')}
          </Typography>
          {hasFailed && <Banner tone="danger" message={t('signature.failed')} />}
        </View>
      </ScreenFrame>
    </Modal>
  );
}
