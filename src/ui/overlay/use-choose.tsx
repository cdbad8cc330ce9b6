import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';
import { Rows } from '../Card';
import { Icon } from '../Icon';
import type { Option } from '../option';
import { Row } from '../Row';
import { useSheet } from './sheets';

/** Resolves with the chosen value, or null when the sheet is dismissed. Without `current` it serves as a menu. */
export type Choose = <Value>(title: string, options: Option<Value>[], current?: Value) => Promise<Value | null>;

export function useChoose(): Choose {
  const openSheet = useSheet();
  return (title, options, current) =>
    openSheet(title, (close) => (
      <Rows>
        {options.map(({ value, label, detail, icon }, place) => (
          <Pressable
            key={place}
            role={current === undefined ? 'button' : 'radio'}
            aria-checked={current === undefined ? undefined : value === current}
            onPress={() => close(value)}
            className="active:opacity-60"
          >
            <Row
              title={label}
              detail={detail}
              leading={icon && <Icon icon={icon} color="accent" />}
              trailing={value === current && <Icon icon={Check} color="accent" />}
            />
          </Pressable>
        ))}
      </Rows>
    ));
}
