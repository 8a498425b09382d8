import { createContext, useCallback, useEffect, useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

export type ViewInstance = ComponentRef<typeof View>;

/** Returns the function that unregisters `view`. */
type RegisterErrorView = (view: ViewInstance) => () => void;

type ScrollToError = {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view that holds all of the scroll view's content. */
  contentRef: RefObject<ViewInstance | null>;
  registerErrorView: RegisterErrorView;
  scrollToFirstError: () => void;
};

/** Keeps the field above an error band visible. */
const SPACE_ABOVE_ERROR = 120;

export const RegisterErrorViewContext = createContext<RegisterErrorView | undefined>(undefined);

function measureTop(view: ViewInstance, ancestor: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

export function useScrollToError(): ScrollToError {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const errorViewsRef = useRef(new Set<ViewInstance>());
  const [requestCount, setRequestCount] = useState(0);
  const isMotionReduced = useReducedMotion();

  const registerErrorView = useCallback((view: ViewInstance) => {
    errorViewsRef.current.add(view);
    return () => {
      errorViewsRef.current.delete(view);
    };
  }, []);

  // Measuring in an effect includes the error views that mount in the same commit as the request.
  useEffect(() => {
    const content = contentRef.current;
    const errorViews = [...errorViewsRef.current];
    if (requestCount === 0 || content === null || errorViews.length === 0) {
      return;
    }
    void Promise.all(errorViews.map((view) => measureTop(view, content))).then((tops) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(Math.min(...tops) - SPACE_ABOVE_ERROR, 0),
        animated: !isMotionReduced,
      }),
    );
  }, [requestCount, isMotionReduced]);

  return {
    scrollViewRef,
    contentRef,
    registerErrorView,
    scrollToFirstError: () => setRequestCount((count) => count + 1),
  };
}
