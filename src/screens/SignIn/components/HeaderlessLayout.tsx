import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormLayout } from '@/components/layouts/FormLayout';
import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

/** A form without a Back button. Its top margin scrolls, so the keyboard leaves more of it visible. */
export function HeaderlessLayout({ children }: { children: ReactNode }) {
  const isCompact = useIsCompactLayout();
  return (
    <FormLayout header={<View className="h-3" />}>
      <View className={isCompact ? 'h-0' : 'h-[38px]'} />
      {children}
    </FormLayout>
  );
}
