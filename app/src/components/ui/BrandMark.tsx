import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { Column } from './Layout';
import { renderBrandMark } from '../../theme/brandMark';
import { SWATCHES, WHITE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MARK_SVG = renderBrandMark(WHITE);

export function BrandMark({ size }: { size: number }): ReactElement {
  const { shadows } = useTheme();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: SWATCHES.coral,
        boxShadow: shadows.accent,
      }}
    >
      <SvgXml xml={MARK_SVG} width={size * 0.66} height={size * 0.66} />
    </Column>
  );
}
