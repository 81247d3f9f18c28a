import noop from 'lodash/noop';
import { createContext, type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type HostInstance, ScrollView, StyleSheet, View } from 'react-native';

import { useBottomPadding } from '@/components/hooks/useBottomPadding';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { SPACING } from '@/constants/tokens';

/** Space kept under a focused input, so that its error message is visible too. */
const FOCUSED_INPUT_MARGIN = 48;

/** Inputs report themselves on focus, and null on blur. */
export const FocusedInputContext = createContext<(input: HostInstance | null) => void>(noop);

/** The body of a `BottomSheet`. When the keyboard shrinks it, the focused input stays in view. */
export function BottomSheetScrollView({ children }: PropsWithChildren): ReactElement {
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  function revealFocusedInput(): void {
    if (!contentRef.current) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(
        top,
        top + height + FOCUSED_INPUT_MARGIN - viewportRef.current.height,
      );
      if (viewportRef.current.offset < minOffset)
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  const setFocusedInput = useStableCallback((input: HostInstance | null) => {
    focusedInputRef.current = input;
    revealFocusedInput();
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: bottomPadding }]}
      >
        <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingHorizontal: SPACING.lg } });
