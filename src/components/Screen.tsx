import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { BLOCK_GAP, GUTTER, usePalette } from '../theme';
import { Backdrop } from './Backdrop';
import { useBottomInset, useContentBottomPadding } from './useBottomInset';

/** Room for a field's error message between the focused input and the keyboard. */
const FOCUSED_INPUT_MARGIN = 48;

interface Props {
  header: ReactNode;
  children: ReactNode;
  /** The screen's main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  isScrollEnabled?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen({ header, children, footer, isScrollEnabled = true, scrollRef }: Props) {
  const backgroundColor = usePalette().background;
  const bottomInset = useBottomInset();
  const contentBottomPadding = useContentBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Backdrop>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        scrollEnabled={isScrollEnabled}
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? BLOCK_GAP : contentBottomPadding },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - BLOCK_GAP }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor, paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: BLOCK_GAP, paddingHorizontal: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 10 },
});
