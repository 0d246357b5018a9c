import { act, fireEvent, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import type { ReactTestInstance } from 'react-test-renderer';

import { stubApi } from './apiStub';
import { renderWithTextGuard } from './textGuard';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const LAYOUT = { x: 0, y: 0, width: 390, height: 400 };
/** Longer than a sheet's animation. */
const SETTLE_MS = 300;

const measuredViews = new WeakSet<ReactTestInstance>();

function loadProductionRoot(): ComponentType {
  stubApi();
  jest.requireActual('../../../app/index');
  return jest.mocked(registerRootComponent).mock.calls[0]![0] as ComponentType;
}

const Root = loadProductionRoot();

/** The test renderer does no layout, and charts and maps draw only once they know their width. */
function reportLayouts(): void {
  const views = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  for (const view of views.filter((candidate) => !measuredViews.has(candidate))) {
    measuredViews.add(view);
    view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist: () => undefined });
  }
}

/** Runs pending promises, timers and layout callbacks. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
  await act(async () => reportLayouts());
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** Mounts the component that app/index.tsx registers. */
export async function launchApp(): Promise<void> {
  renderWithTextGuard(<Root />);
  await flushUpdates();
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
  await flushUpdates();
}

export async function enterText(label: string, text: string): Promise<void> {
  await act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));
}

export function expectHeading(name: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}
