import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** Returns true when a narrow screen or large text leaves too little width for columns. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
