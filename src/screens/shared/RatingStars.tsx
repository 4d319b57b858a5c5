import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { Touchable } from '@/components/primitives/Touchable';
import { MAX_RATING } from '@/forms/validation';
import { useThemeColors } from '@/theme/colors';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const STAR_POINTS =
  '12,2.5 15,8.9 22,9.8 16.9,14.6 18.2,21.5 12,18.1 5.8,21.5 7.1,14.6 2,9.8 9,8.9';

function Star({ size, isFilled }: { size: number; isFilled: boolean }) {
  const colors = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={STAR_POINTS}
        fill={isFilled ? colors.primary : 'none'}
        stroke={isFilled ? colors.primary : colors.inputBorder}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function RatingStars({ value }: { value: number }) {
  const { t } = useTranslation('formFill');
  return (
    <View
      accessible
      role="img"
      aria-label={t('field.rating', { count: value, max: MAX_RATING })}
      className="flex-row gap-0.5"
    >
      {RATINGS.map((rating) => (
        <Star key={rating} size={20} isFilled={rating <= value} />
      ))}
    </View>
  );
}

interface RatingInputProps {
  label: string;
  value: number | null;
  /** Pressing the selected star clears the rating. */
  onChange: (value: number | null) => void;
}

export function RatingInput({ label, value, onChange }: RatingInputProps) {
  const { t } = useTranslation('formFill');
  return (
    <View role="radiogroup" aria-label={label} className="-ml-1.5 flex-row">
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-label={t('field.stars', { count: rating })}
          aria-checked={rating === value}
          onPress={() => onChange(rating === value ? null : rating)}
          className="items-center justify-center"
        >
          <Star size={32} isFilled={rating <= (value ?? 0)} />
        </Touchable>
      ))}
    </View>
  );
}
