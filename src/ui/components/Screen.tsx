import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned beneath the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the window behind the content, outside the safe area too. */
  background?: ReactNode;
  /** `scroll` is a scrolling column with margins; `fill` gives the children the whole safe area. */
  layout?: 'scroll' | 'fill';
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  background,
  layout = 'scroll',
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>{background}</View>
      <SafeAreaView style={layoutStyles.fill}>
        {layout === 'scroll' ? (
          <>
            <View style={layoutStyles.column}>{header}</View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              indicatorStyle="white"
              contentContainerStyle={[layoutStyles.column, styles.content, contentStyle]}
            >
              {children}
            </ScrollView>
          </>
        ) : (
          <>
            {header}
            <View style={[layoutStyles.fill, contentStyle]}>{children}</View>
          </>
        )}
        {Boolean(footer) && <View style={[layoutStyles.column, styles.footer]}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
