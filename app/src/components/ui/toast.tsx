import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';
import { describeError } from '../../i18n/describeError';
import { DARK_THEME, RADII, SPACING, type Tone } from '../../theme/tokens';
import { createStylesHook, ThemeContext } from '../../theme/useTheme';

export interface ToastContent {
  message: string;
  detail?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

const DURATION_MS = { short: 2500, long: 6000 };
/** Keeps toasts above the tab bar and floating buttons. */
const BOTTOM_OFFSET = 88;

function Toast({ message, detail, tone = 'good', action }: ToastContent): ReactElement {
  return (
    <Row role="status" aria-live="polite" gap="md" style={useStyles().toast}>
      <ThemeContext value={DARK_THEME}>
        <Icon name={TONE_ICONS[tone]} color={tone} isFilled />
        <Column fill style={{ paddingVertical: SPACING.md }}>
          <Text size="sm" weight="bold">
            {message}
          </Text>
          {detail ? <Text size="sm">{detail}</Text> : null}
        </Column>
        {action ? <Button variant="link" label={action.label} onPress={action.onPress} /> : null}
      </ThemeContext>
    </Row>
  );
}

export function showToast({ action, ...content }: ToastContent): void {
  let isActionUsed = false;
  function handleAction(): void {
    if (!isActionUsed) action?.onPress();
    isActionUsed = true;
    toast.dismiss(toastId);
  }
  const duration = action || content.detail || content.tone === 'bad' ? DURATION_MS.long : DURATION_MS.short;
  const toastId = toast.custom(
    <Toast {...content} action={action ? { label: action.label, onPress: handleAction } : undefined} />,
    { duration },
  );
}

export function showErrorToast(t: TFunction, error: unknown): void {
  showToast({ message: describeError(t, error), tone: 'bad' });
}

export function dismissToasts(): void {
  toast.dismiss();
}

/** The iOS window overlay is off, because it would hide the app from VoiceOver while a toast shows. */
export function ToastHost(): ReactElement {
  return (
    <Toaster
      position="bottom-center"
      fullWindowOverlay={false}
      visibleToasts={1}
      offset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  toast: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.row,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
}));
