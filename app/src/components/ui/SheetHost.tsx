import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useMemo,
  useState,
} from 'react';

import { Column } from './Layout';

interface SheetHostState {
  height: number;
  setOpenCount: Dispatch<SetStateAction<number>>;
}

export const SheetHostContext = createContext<SheetHostState>({ height: 0, setOpenCount: () => undefined });

/** Renders sheets above `children`, which it hides from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  const [openCount, setOpenCount] = useState(0);
  const state = useMemo(() => ({ height, setOpenCount }), [height]);
  return (
    <SheetHostContext value={state}>
      <BottomSheetModalProvider>
        <Column
          fill
          aria-hidden={openCount > 0}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SheetHostContext>
  );
}
