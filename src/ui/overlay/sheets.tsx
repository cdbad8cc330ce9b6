import { usePathname } from 'expo-router';
import { createContext, use, useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Sheet } from './Sheet';

/** Shows a sheet, and resolves with what its content closes it with, or null when it is dismissed. */
export type OpenSheet = <Result>(
  title: string,
  content: (close: (result: Result) => void) => ReactNode,
) => Promise<Result | null>;

interface ShownSheet {
  key: number;
  title: string;
  content: ReactNode;
  dismiss(): void;
}

const SheetContext = createContext<OpenSheet | null>(null);

export function useSheet(): OpenSheet {
  const open = use(SheetContext);
  if (!open) throw new Error('There is no SheetHost above this screen');
  return open;
}

/** Sheets are drawn over the screens, not in a native modal: iOS drops a picker opened while a modal is closing. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<ShownSheet[]>([]);
  const lastKey = useRef(0);

  const open = useCallback<OpenSheet>((title, content) => {
    Keyboard.dismiss();
    const key = ++lastKey.current;
    return new Promise((resolve) => {
      const close: typeof resolve = (result) => {
        setSheets((shown) => shown.filter((sheet) => sheet.key !== key));
        resolve(result);
      };
      const sheet = { key, title, content: content(close), dismiss: () => close(null) };
      setSheets((shown) => [...shown, sheet]);
    });
  }, []);

  const pathname = usePathname();
  const dismissAll = useEffectEvent(() => sheets.forEach((sheet) => sheet.dismiss()));
  useEffect(() => dismissAll(), [pathname]);

  return (
    <SheetContext value={open}>
      {/* Flattened, this view would be made anew for each sheet, and the native screens moved into it. */}
      <View collapsable={false} className="flex-1" aria-hidden={sheets.length > 0}>
        {children}
      </View>
      {sheets.map(({ key, title, content, dismiss }, place) => (
        <Sheet key={key} title={title} isCovered={place < sheets.length - 1} onDismiss={dismiss}>
          {content}
        </Sheet>
      ))}
    </SheetContext>
  );
}
