import { Children, type ReactNode } from 'react';

import { SectionHeading } from '@/components/composites/SectionHeading';
import { Card } from '@/components/primitives/Card';
import { Divider } from '@/components/primitives/Divider';

export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <>
      {title ? <SectionHeading title={title} className="mt-2.5" /> : null}
      <Card padding="rows">
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider className="ml-[52px]" />}
            {row}
          </>
        ))}
      </Card>
    </>
  );
}
