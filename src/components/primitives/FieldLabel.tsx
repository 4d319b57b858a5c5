import { useTranslation } from 'react-i18next';

import { Typography } from './Typography';

interface FieldLabelProps {
  label: string;
  isRequired?: boolean;
}

export function FieldLabel({ label, isRequired = false }: FieldLabelProps) {
  const { t } = useTranslation();
  return (
    <Typography
      variant="detail"
      weight="bold"
      color="textMuted"
      className="shrink"
      accessibilityHint={isRequired ? t('required') : undefined}
    >
      {label}
      {isRequired && (
        <Typography variant="detail" weight="bold" color="danger">
          {'\u00a0*'}
        </Typography>
      )}
    </Typography>
  );
}
