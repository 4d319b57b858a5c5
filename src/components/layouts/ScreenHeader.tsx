import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../primitives/IconButton';
import { Typography } from '../primitives/Typography';

const MAX_FONT_SCALE = 1.5;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** A tab's own screen has a large title and no Back button. */
  isTabRoot?: boolean;
  /** A button at the end of the header. */
  action?: ReactNode;
  /** Defaults to navigating back. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, isTabRoot, action, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isTabRoot) {
    return (
      <View className="min-h-[60px] flex-row items-center gap-2 px-gutter py-2">
        <Typography role="heading" variant="heading" className="flex-1">
          {title}
        </Typography>
        {action}
      </View>
    );
  }
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-1.5 py-2">
      <IconButton
        icon="chevron-back"
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title ? (
          <Typography
            role="heading"
            variant="subtitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            {title}
          </Typography>
        ) : null}
        {subtitle ? (
          <Typography
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View className="min-w-touch">{action}</View>
    </View>
  );
}
