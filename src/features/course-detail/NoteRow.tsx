import type { ReactElement } from 'react';

import { CardContent } from '../../ui/Card';
import { Text } from '../../ui/Text';

/** Replaces the rows of an empty section. */
export function NoteRow({ text }: { text: string }): ReactElement {
  return (
    <CardContent>
      <Text tone="secondary">{text}</Text>
    </CardContent>
  );
}
