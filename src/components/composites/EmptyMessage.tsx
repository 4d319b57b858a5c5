import { View } from 'react-native';

import type { Tone } from '@/theme/colors';

import { Button } from '../primitives/Button';
import type { IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Typography } from '../primitives/Typography';

interface EmptyMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyMessage({ icon, tone, title, description, action }: EmptyMessageProps) {
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-8">
      <IconTile icon={icon} tone={tone} size="hero" />
      <View className="max-w-[300px] gap-2">
        <Typography role="heading" variant="title" className="text-center">
          {title}
        </Typography>
        {description ? (
          <Typography color="textMuted" className="text-center">
            {description}
          </Typography>
        ) : null}
      </View>
      {action && (
        <Button
          variant="surface"
          label={action.label}
          onPress={action.onPress}
          className="!min-w-32"
        />
      )}
    </View>
  );
}
