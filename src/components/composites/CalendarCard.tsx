import type { ReactNode } from 'react';

import { Card } from '../primitives/Card';

/** A card that extends into the gutters of a narrow screen, to contain its `MonthCalendar`. */
export function CalendarCard({ children }: { children: ReactNode }) {
  return <Card className="w-full min-w-calendar gap-2 self-center pt-2">{children}</Card>;
}
