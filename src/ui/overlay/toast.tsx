import { SECOND_MS } from '@halewise/core/time/durations';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { TextButton, type TextButtonProps } from '../TextButton';
import { useAnnouncement } from '../use-announcement';

const SHOWN_MS = 5 * SECOND_MS;
const ABOVE_FOOTER = 88;

export type Toast = (message: string, action?: TextButtonProps) => void;

const ToastContext = createContext<Toast | null>(null);

/** Says briefly what has just happened, with an optional action such as Undo. */
export function useToast(): Toast {
  const toast = use(ToastContext);
  if (!toast) throw new Error('There is no ToastHost above this screen');
  return toast;
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const [shown, setShown] = useState<{ message: string; action?: TextButtonProps } | null>(null);
  const toast = useCallback<Toast>((message, action) => setShown({ message, action }), []);
  useAnnouncement(shown?.message);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  function act(): void {
    setShown(null);
    shown?.action?.onPress();
  }

  return (
    <ToastContext value={toast}>
      {children}
      {shown && (
        <View
          pointerEvents={shown.action ? 'box-none' : 'none'}
          className="absolute inset-x-5 items-center"
          style={{ bottom: Math.max(bottom, keyboardHeight) + ABOVE_FOOTER }}
        >
          <View
            role="status"
            className="max-w-full flex-row flex-wrap items-center gap-x-5 gap-y-3 rounded-card bg-accent px-4 py-3"
          >
            <Text variant="caption" color="on-action" className="shrink">
              {shown.message}
            </Text>
            {shown.action && <TextButton color="on-action" label={shown.action.label} onPress={act} />}
          </View>
        </View>
      )}
    </ToastContext>
  );
}
