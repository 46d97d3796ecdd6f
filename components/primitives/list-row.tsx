import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Card } from './card';
import { Icon } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  leading?: ReactNode;
  /** Not interactive when the row has `onPress`: screen readers cannot reach a nested control. */
  trailing?: ReactNode;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="subtitle" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size="sm" color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().borderDefault }]} />;
}

interface RowGroupProps {
  children: ReactNode;
}

/** A card that holds rows, with a divider between each two. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  divider: { height: StyleSheet.hairlineWidth },
  group: { padding: 0, overflow: 'hidden' },
});
