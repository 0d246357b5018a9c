import { isOperator, type KeypadKey } from '@waypurse/core/money/keypad';
import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/useI18n';
import { COMPACT_FONT_SCALE, RADII } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { playLightHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const KEY_NAMES = {
  '÷': 'divide',
  '×': 'multiply',
  '−': 'subtract',
  '+': 'add',
  decimal: 'decimal',
  backspace: 'backspace',
} as const;

interface KeypadProps {
  /** Replaces the decimal key with "000". */
  hasWholePrices: boolean;
  keyHeight: number;
  onKey(key: KeypadKey): void;
  onClear(): void;
}

export function Keypad({ hasWholePrices, keyHeight, onKey, onClear }: KeypadProps): ReactElement {
  const { t, format } = useI18n();
  const styles = useStyles();
  const rows: KeypadKey[][] = [
    ['7', '8', '9', '÷'],
    ['4', '5', '6', '×'],
    ['1', '2', '3', '−'],
    [hasWholePrices ? '000' : 'decimal', '0', 'backspace', '+'],
  ];

  function renderKey(key: KeypadKey): ReactElement {
    const hasName = isOperator(key) || key === 'decimal' || key === 'backspace';
    return (
      <Touchable
        key={key}
        aria-label={hasName ? t(`keypad.${KEY_NAMES[key]}`) : key}
        onLongPress={key === 'backspace' ? onClear : undefined}
        onPress={() => {
          playLightHaptic();
          onKey(key);
        }}
        style={[styles.key, isOperator(key) ? styles.operatorKey : null, { height: keyHeight }]}
      >
        {key === 'backspace' ? (
          <Icon name="backspace" size={24} />
        ) : (
          <Text
            size="title"
            weight="medium"
            color={isOperator(key) ? 'accent' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {key === 'decimal' ? format.decimalMark : key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Column style={styles.keys}>
      {rows.map((keys) => (
        <Row key={keys[1]} style={styles.keys}>
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  keys: { rowGap: 6, columnGap: 6 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
  },
  operatorKey: { backgroundColor: colors.accentTint },
}));
