import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '../primitives/FieldError';
import { FieldLabel } from '../primitives/FieldLabel';
import { Typography } from '../primitives/Typography';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  /** Shown at the end of the label's line. */
  hint?: string;
  error?: string;
}

export function LabeledField({
  label,
  isRequired,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <FieldLabel label={label} isRequired={isRequired} />
        {hint ? (
          <Typography variant="caption" color="textMuted">
            {hint}
          </Typography>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}
