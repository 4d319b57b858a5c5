import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/primitives/Avatar';
import { Card } from '@/components/primitives/Card';
import { CheckIndicator } from '@/components/primitives/CheckIndicator';
import { Divider } from '@/components/primitives/Divider';
import { StatusPill } from '@/components/primitives/StatusPill';
import { Typography } from '@/components/primitives/Typography';
import type { Tone } from '@/theme/colors';

// A figure that would leave the title less width than this wraps below it.
const MIN_TEXT_WIDTH = 148;
// The same for the caption and the status or time beside it.
const MIN_CAPTION_WIDTH = 116;

/** What a request is and how much it asks for. */
export interface RequestHeadline {
  icon: ReactNode;
  title: string;
  /** A flow's number, such as "#1042". */
  reference?: string;
  subtitle?: string | null;
  figure?: string | null;
}

interface RequestCardProps extends RequestHeadline {
  /** Whose avatar precedes `caption`. */
  personName?: string;
  caption: string;
  /** The end of the footer shows `accessory`, else `status`, else `time`. */
  accessory?: ReactNode;
  status?: { label: string; tone: Tone };
  time?: string;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function RequestCard(props: RequestCardProps) {
  const { title, reference, subtitle, figure, caption, status, time, isSelected } = props;
  const isSelectable = isSelected !== undefined;
  const nameParts = [title, reference, subtitle, figure, caption, status?.label ?? time];
  return (
    <Card
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={nameParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={props.onPress}
      onLongPress={props.onLongPress}
      padding="none"
      className={`gap-3 border-2 p-3.5 ${isSelected ? 'border-selected' : 'border-transparent'}`}
    >
      <Headline {...props} />
      <Divider />
      <Footer {...props} />
    </Card>
  );
}

function Headline({ icon, title, reference, subtitle, figure, isSelected }: RequestCardProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-10 w-10 items-center justify-center self-start">
        {isSelected === undefined ? icon : <CheckIndicator isChecked={isSelected} shape="circle" />}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Typography variant="label" numberOfLines={2} className="shrink">
              {title}
            </Typography>
            {reference ? (
              <Typography variant="caption" color="textMuted">
                {reference}
              </Typography>
            ) : null}
          </View>
          {subtitle ? (
            <Typography variant="detail" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {figure ? (
          <Typography variant="subtitle" className="shrink">
            {figure}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

function Footer({ personName, caption, accessory, status, time }: RequestCardProps) {
  const { fontScale } = useWindowDimensions();
  const timeText = (
    <Typography variant="detail" color="textMuted">
      {time}
    </Typography>
  );
  return (
    <View className="min-h-[26px] flex-row flex-wrap content-center items-center gap-2">
      <View
        className="shrink grow flex-row items-center gap-2"
        style={{ flexBasis: MIN_CAPTION_WIDTH * fontScale }}
      >
        {personName ? <Avatar name={personName} size="small" /> : null}
        <Typography variant="detail" color="textMuted" className="min-w-0 flex-1">
          {caption}
        </Typography>
      </View>
      {accessory ?? (status ? <StatusPill {...status} /> : timeText)}
    </View>
  );
}
