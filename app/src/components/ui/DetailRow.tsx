import type { ReactElement } from 'react';

import { Row } from './Layout';
import { Text } from './Text';

/** A label and its value, as one line of a calculation. */
export function DetailRow({
  label,
  value,
  isResult,
}: {
  label: string;
  value: string;
  isResult?: boolean;
}): ReactElement {
  return (
    <Row justify="space-between" gap="lg">
      <Text weight={isResult ? 'bold' : 'regular'} color={isResult ? 'text' : 'secondary'} shrink>
        {label}
      </Text>
      <Text size={isResult ? 'lg' : 'md'} weight={isResult ? 'bold' : 'medium'}>
        {value}
      </Text>
    </Row>
  );
}
