import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Holds the text of a search input, and the debounced `searchText` to send to the server. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const debouncedText = useDebouncedValue(value.trim());
  return {
    inputProps: { value, onChangeText },
    // Clearing needs no delay, because the unfiltered list is cached.
    searchText: (value && debouncedText) || undefined,
    clearSearch: () => onChangeText(''),
  };
}
