import { render } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ReactTestRendererNode } from 'react-test-renderer';

function findStringsOutsideText(nodes: (ReactTestRendererNode | null)[], parentType?: string): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
    return node?.children ? findStringsOutsideText(node.children, node.type) : [];
  });
}

/** Logs an error for each string outside `<Text>` in any commit. A phone refuses one; the test renderer does not. */
export function renderWithTextGuard(element: ReactElement): void {
  const { rerender, toJSON } = render(<View />);
  function checkCommit(): void {
    for (const text of findStringsOutsideText([toJSON()].flat())) {
      console.error(`the string "${text}" is rendered outside <Text>`);
    }
  }
  rerender(
    <View>
      <Profiler id="text-guard" onRender={checkCommit}>
        {element}
      </Profiler>
    </View>,
  );
}
