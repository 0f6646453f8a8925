import type { ReactNode } from 'react';

import { Column } from './layout';
import { Text } from './text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="cards">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </Column>
  );
}

export function PageHeading({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactNode {
  return (
    <Column gap="tight">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="secondaryText">{description}</Text>
    </Column>
  );
}
