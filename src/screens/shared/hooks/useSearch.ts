import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Returns the props of a search input, and the debounced `searchText` to send to the server. */
export function useSearch(value: string, onChangeText: (text: string) => void) {
  const debouncedText = useDebouncedValue(value.trim());
  return {
    inputProps: { value, onChangeText },
    // Clearing needs no delay, because the unfiltered list is cached.
    searchText: (value && debouncedText) || undefined,
    clearSearch: () => onChangeText(''),
  };
}
