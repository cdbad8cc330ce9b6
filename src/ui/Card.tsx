import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** Outlines the card in red. */
  isUrgent?: boolean;
  className?: string;
}

export function Card({ children, onPress, isUrgent, className = '' }: CardProps): ReactNode {
  const classes = `gap-3 rounded-card border bg-card p-4 ${isUrgent ? 'border-danger' : 'border-line'} ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${classes} active:opacity-70`}>
      {children}
    </Pressable>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-line" />;
}

/** A card of rows with a hairline between them. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-card border border-line bg-card px-4 py-1">
      {rows.map((row, place) => (
        <Fragment key={row.key}>
          {place > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
