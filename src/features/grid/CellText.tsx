import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../../ui/Text';
import { LINE_HEIGHT_RATIO } from './gridMetrics';

/** Text at exactly `fontSize`, which already includes the font scale. */
export function CellText({
  fontSize,
  ...textProps
}: Omit<ComponentProps<typeof Text>, 'style'> & { fontSize: number }): ReactElement {
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      {...textProps}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    />
  );
}
