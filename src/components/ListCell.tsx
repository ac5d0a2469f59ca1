import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A `CellRendererComponent` that sends a layout event only to the cell's current handler. react-native-web
 * reports a layout in a later task, and FlashList 2.0 throws if the list has shrunk below the old index by then.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}
