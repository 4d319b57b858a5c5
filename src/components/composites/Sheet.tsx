import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '@/theme/colors';
import tokens from '@/theme/tokens.json';

import { IconButton } from '../primitives/IconButton';
import { Typography } from '../primitives/Typography';
import { useSheetPresentation } from './useSheetPresentation';

const SCRIM_OPACITY = 0.5;

export interface SheetProps {
  isOpen: boolean;
  /** The user dismissed the sheet. The caller must set `isOpen` to false. */
  onClose: () => void;
  /** The sheet has left the screen. Open a system picker or the share sheet from here. */
  onClosed?: () => void;
  title: string;
  description?: string;
  /** False while a request is in progress. */
  isDismissible?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. Render sheets as siblings: one that opens waits until the other has closed. */
export function Sheet(props: SheetProps) {
  const { isPresented, releaseLock } = useSheetPresentation(props.isOpen);
  const wasPresented = useRef(false);
  const { onClosed } = props;

  useEffect(() => {
    const hasClosed = wasPresented.current && !isPresented;
    wasPresented.current = isPresented;
    if (hasClosed) onClosed?.();
  }, [isPresented, onClosed]);

  return isPresented ? <PresentedSheet {...props} onHidden={releaseLock} /> : null;
}

function PresentedSheet({ onHidden, ...props }: SheetProps & { onHidden: () => void }) {
  const colors = useThemeColors();
  const sheetRef = useRef<ActionSheetRef>(null);
  // ActionSheet's swipe gesture keeps the callbacks of its first render.
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (props.isOpen) sheetRef.current?.show();
    else sheetRef.current?.hide();
  }, [props.isOpen]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      // On Android, its handler observes the activity's window and not the modal's.
      keyboardHandlerEnabled={false}
      useBottomSafeAreaPadding={false}
      onRequestClose={() => latestProps.current.isDismissible ?? true}
      onBeforeClose={() => latestProps.current.isOpen && latestProps.current.onClose()}
      onClose={onHidden}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={SCRIM_OPACITY}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      indicatorStyle={{ width: 36, height: 4, marginTop: 12, backgroundColor: colors.divider }}
      containerStyle={{
        backgroundColor: colors.card,
        borderTopLeftRadius: tokens.radii.sheet,
        borderTopRightRadius: tokens.radii.sheet,
      }}
    >
      <SheetContent {...props} />
      <BottomInset />
    </ActionSheet>
  );
}

/** Keeps the content above the keyboard, or above the home indicator while there is none. */
function BottomInset() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <View testID="sheet-bottom-inset" style={{ height: Math.max(keyboardHeight, insets.bottom) }} />
  );
}

function SheetContent({
  title,
  description,
  onClose,
  isDismissible = true,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={() => isDismissible && onClose()}
      className="shrink gap-4 pb-4 pt-2"
    >
      <View className="flex-row items-start gap-2 pl-gutter pr-2">
        <View className="flex-1 gap-0.5 pt-2">
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          {description ? (
            <Typography variant="detail" color="textMuted">
              {description}
            </Typography>
          ) : null}
        </View>
        <IconButton icon="close" label={t('close')} isDisabled={!isDismissible} onPress={onClose} />
      </View>
      {children ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-gutter">{children}</View>
        </ScrollView>
      ) : null}
      {footer ? <View className="gap-2.5 px-gutter">{footer}</View> : null}
    </View>
  );
}
