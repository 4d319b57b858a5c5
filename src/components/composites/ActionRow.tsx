import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';

import { Icon, type IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { LabelBlock } from '../primitives/LabelBlock';
import { Touchable } from '../primitives/Touchable';

export interface ActionRowProps {
  label: string;
  description?: string;
  icon: IconName;
  /** `danger` also colors the label. */
  tone?: Tone;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A pressable row with an icon tile, for menus and cards of links. */
export function ActionRow({
  label,
  description,
  icon,
  tone,
  trailing = <Icon name="chevron-forward" size={18} color="textMuted" />,
  isDisabled,
  onPress,
}: ActionRowProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2.5"
    >
      <IconTile icon={icon} tone={tone} />
      <LabelBlock
        label={label}
        description={description}
        color={tone === 'danger' ? 'danger' : 'text'}
      />
      {trailing}
    </Touchable>
  );
}
