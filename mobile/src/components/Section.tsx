import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Column } from './Stack';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      <AppText variant="cardTitle" role="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
