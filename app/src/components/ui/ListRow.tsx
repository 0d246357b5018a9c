import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { IconName } from '../../theme/icons';
import { type ColorRole, FIELD_HEIGHT, SPACING } from '../../theme/tokens';

interface ListRowProps extends TouchableProps {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row in a card or sheet. It is a button when it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  style,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text weight="bold" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="xs" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse'}
      size={24}
      color={isSelected ? 'accent' : 'secondary'}
      isFilled={isSelected}
    />
  );
}

/** A row with a tick. Its role is "checkbox" unless `role` says "radio". */
export function ChoiceRow({
  isSelected,
  trailing,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      trailing={
        <>
          {trailing}
          <SelectionMark isSelected={isSelected} />
        </>
      }
      {...props}
    />
  );
}

/** A row with an icon tile that leads to another screen or sheet. */
export function MenuRow({
  icon,
  color,
  ...props
}: ListRowProps & { icon: IconName; color: string }): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} />}
      trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: FIELD_HEIGHT },
});
