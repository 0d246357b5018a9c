import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

const MAX_FULL_SIZE_LENGTH = 11;

/** An amount at the end of a row. It is never cut; a long one is set smaller to leave room for the title. */
export function RowAmount({ children, ...props }: TextProps & { children: string }): ReactElement {
  return (
    <Text size={children.length > MAX_FULL_SIZE_LENGTH ? 'xs' : 'md'} weight="bold" {...props}>
      {children}
    </Text>
  );
}
