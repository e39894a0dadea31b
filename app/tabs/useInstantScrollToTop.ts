import { useScrollToTop } from '@react-navigation/native';
import { useRef, type RefObject } from 'react';
import type { FlatList, ScrollView } from 'react-native';

/** `useScrollToTop` without its animation, which ignores the reduced motion setting. */
export function useInstantScrollToTop(scrollRef: RefObject<FlatList | ScrollView | null>): void {
  function scrollToTop(): void {
    const view = scrollRef.current;
    if (!view) return;
    if ('scrollToOffset' in view) view.scrollToOffset({ offset: 0, animated: false });
    else view.scrollTo({ y: 0, animated: false });
  }

  useScrollToTop(useRef({ scrollToTop }));
}
