import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import type { FormIcon as FormIconName } from '@/services/generated';
import type { Tone } from '@/theme/colors';

const FORM_ICONS: Record<FormIconName, { icon: IconName; tone: Tone }> = {
  receipt: { icon: 'receipt-outline', tone: 'success' },
  cart: { icon: 'cart-outline', tone: 'accent' },
  airplane: { icon: 'airplane-outline', tone: 'info' },
  document: { icon: 'document-text-outline', tone: 'info' },
  laptop: { icon: 'laptop-outline', tone: 'neutral' },
  people: { icon: 'people-outline', tone: 'info' },
  cash: { icon: 'cash-outline', tone: 'success' },
  construct: { icon: 'construct-outline', tone: 'warning' },
  school: { icon: 'school-outline', tone: 'accent' },
  star: { icon: 'star-outline', tone: 'warning' },
};

export function FormIcon({ name }: { name: FormIconName }) {
  return <IconTile {...FORM_ICONS[name]} />;
}
