import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { PanelScrollView } from '../../../components/PanelScrollView';
import { spacing } from '../../../theme';

const InvalidViewsContext = createContext(new Set<View>());

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** Marks a field as a place that `FormScrollView` scrolls to while it is invalid. */
export function ErrorAnchor({
  isInvalid,
  ...props
}: ViewProps & { isInvalid: boolean }): ReactElement {
  const invalidViews = useContext(InvalidViewsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!isInvalid || !view) return;
    invalidViews.add(view);
    return () => void invalidViews.delete(view);
  }, [isInvalid, invalidViews]);
  return <View ref={ref} collapsable={false} {...props} />;
}

/** Scrolls to the topmost invalid field after each submit. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const { submitCount } = useFormState();
  const isMotionReduced = useReducedMotion();
  const [invalidViews] = useState(() => new Set<View>());
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    async function scrollToFirstError(): Promise<void> {
      const container = content.current;
      if (!container || invalidViews.size === 0) return;
      const tops = await Promise.all([...invalidViews].map((view) => measureTop(view, container)));
      const y = Math.max(0, Math.min(...tops) - spacing.lg);
      scrollView.current?.scrollTo({ y, animated: !isMotionReduced });
    }
    // One frame later, the parts that an error expands have been laid out.
    const frame = requestAnimationFrame(() => void scrollToFirstError());
    return () => cancelAnimationFrame(frame);
  }, [submitCount, invalidViews, isMotionReduced]);

  return (
    <PanelScrollView ref={scrollView}>
      <View ref={content} collapsable={false} style={styles.content}>
        <InvalidViewsContext value={invalidViews}>{children}</InvalidViewsContext>
      </View>
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
