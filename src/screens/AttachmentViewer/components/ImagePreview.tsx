import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoom } from '../hooks/useZoom';

interface ImagePreviewProps {
  uri: string;
  name: string;
  onError: () => void;
}

export function ImagePreview({ uri, name, onError }: ImagePreviewProps) {
  const { t } = useTranslation('attachments');
  const { gesture, zoomStyle, onLayout } = useZoom();

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={name}
            accessibilityHint={t('zoomHint')}
            contentFit="contain"
            // Downscaling to the view's size would blur the image once zoomed.
            allowDownscaling={false}
            cachePolicy="none"
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
