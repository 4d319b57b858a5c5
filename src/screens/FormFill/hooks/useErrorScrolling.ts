import { createContext, use, useCallback, useRef, useState, type RefCallback } from 'react';
import { get, type FieldErrors } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FormField } from '@/forms/fields';

// Keeps the top of the field's card in view.
const SCROLL_MARGIN = 32;

/** The view of each field and table row, by path. */
export const ScrollAnchorsContext = createContext(new Map<string, View>());

/** Returns the ref of the view to scroll to when the value at `path` has the first error. */
export function useScrollAnchor(path: string): RefCallback<View> {
  const anchors = use(ScrollAnchorsContext);
  return useCallback(
    (view) => {
      if (view) anchors.set(path, view);
      else anchors.delete(path);
    },
    [anchors, path],
  );
}

function getFirstErrorPath(fields: FormField[], errors: FieldErrors): string | undefined {
  const fieldKey = fields.find(({ key }) => get(errors, key))?.key;
  const error: unknown = fieldKey && get(errors, fieldKey);
  const rowIndex = Array.isArray(error) ? error.findIndex(Boolean) : -1;
  return rowIndex === -1 ? fieldKey : `${fieldKey}.${rowIndex}`;
}

export function useErrorScrolling(fields: FormField[]) {
  const [anchors] = useState(() => new Map<string, View>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollToFirstError(errors: FieldErrors) {
    const path = getFirstErrorPath(fields, errors);
    if (!path || !contentRef.current) return;
    anchors.get(path)?.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) });
    });
  }

  return { anchors, scrollRef, contentRef, scrollToFirstError };
}
