import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ChipStrip, ChoiceChips } from '@/src/ui/Chip';
import { EndOfPage, PageFrame } from '@/src/ui/page/PageFrame';
import { useSize } from '@/src/ui/use-size';

// A part counts as the one being read a little before it reaches the chips.
const READING_LINE = 24;
const CHIPS_PLACE = [1];

export interface PagePart {
  label: string;
  content: ReactNode;
}

interface JumpPageProps {
  /** What stands above the chips. */
  children: ReactNode;
  parts: PagePart[];
  footer: ReactNode;
}

/** A long page with a chip for each part. The chips stay in view, follow the reading, and jump to their parts. */
export function JumpPage({ children, parts, footer }: JumpPageProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const partTops = useRef<number[]>([]);
  const [head, measureHead] = useSize();
  const [current, setCurrent] = useState(0);
  const isStill = useReducedMotion();

  function jumpTo(place: number): void {
    scroller.current?.scrollTo({ y: head.height + (partTops.current[place] ?? 0), animated: !isStill });
  }

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const line = nativeEvent.contentOffset.y - head.height + READING_LINE;
    const reached = partTops.current.findLastIndex((top) => top <= line);
    setCurrent(Math.max(0, reached));
  }

  return (
    <PageFrame footer={footer}>
      <ScrollView ref={scroller} stickyHeaderIndices={CHIPS_PLACE} onScroll={follow} scrollEventThrottle={16}>
        <View onLayout={measureHead} className="gap-3 px-5 pt-4">
          {children}
        </View>
        <View>
          <View className="bg-page px-5 py-3">
            <ChipStrip>
              <ChoiceChips
                options={parts.map(({ label }, value) => ({ label, value }))}
                value={current}
                onChange={jumpTo}
              />
            </ChipStrip>
          </View>
        </View>
        <View className="gap-3 px-5">
          {parts.map(({ label, content }, place) => (
            <View
              key={label}
              onLayout={({ nativeEvent }) => (partTops.current[place] = nativeEvent.layout.y)}
              className="gap-3"
            >
              {content}
            </View>
          ))}
          <EndOfPage hasFooter />
        </View>
      </ScrollView>
    </PageFrame>
  );
}
