import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that is given `onLayout`. `width` is 0 until then, and is kept while the view is hidden. */
export function useMeasuredWidth(): { width: number; onLayout(event: LayoutChangeEvent): void } {
  const [width, setWidth] = useState(0);
  return {
    width,
    onLayout({ nativeEvent: { layout } }) {
      if (layout.width > 0) setWidth(layout.width);
    },
  };
}
