import { copy } from '@/src/i18n/copy';
import { Button } from '../Button';
import { Text } from '../Text';
import { useSheet } from './sheets';

export interface Question {
  title: string;
  message: string;
  /** The button that goes ahead, named for what it does. */
  yes: string;
  no?: string;
  /** Most confirmations guard a loss. One that does not gets the ordinary button. */
  isHarmless?: boolean;
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const openSheet = useSheet();
  return async ({ title, message, yes, no = copy.common.cancel, isHarmless }) => {
    const answer = await openSheet<boolean>(title, (close) => (
      <>
        <Text className="mb-1">{message}</Text>
        <Button variant={isHarmless ? 'primary' : 'critical'} label={yes} onPress={() => close(true)} />
        <Button variant="secondary" label={no} onPress={() => close(false)} />
      </>
    ));
    return answer === true;
  };
}
