import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { EndOfPage, PageFrame } from './PageFrame';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { usePullToRefresh } from './use-pull-to-refresh';

// Between the caret and the keyboard: the rest of the field, its error, and the pinned button.
const CARET_CLEARANCE = 130;

interface PageBodyProps {
  children?: ReactNode;
  /** The screen's main button. */
  footer?: ReactNode;
  onRefresh?(): PromiseLike<unknown>;
}

export type PageProps = PageHeaderProps & PageBodyProps;

/** A scrolling screen for one that draws its own header. */
export function PageBody({ children, footer, onRefresh }: PageBodyProps): ReactNode {
  return (
    <PageFrame footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={usePullToRefresh(onRefresh)}
      >
        <View className="gap-3 px-5 pt-4">
          {children}
          <EndOfPage hasFooter={Boolean(footer)} />
        </View>
      </KeyboardAwareScrollView>
    </PageFrame>
  );
}

/** A scrolling screen: the header, then its children with the standard gap between them. */
export function Page({ children, footer, onRefresh, ...header }: PageProps): ReactNode {
  return (
    <PageBody footer={footer} onRefresh={onRefresh}>
      <PageHeader {...header} />
      {children}
    </PageBody>
  );
}
