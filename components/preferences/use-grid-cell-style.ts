import { useWindowDimensions, type ViewStyle } from 'react-native';

/** Cells of equal width in a wrapping row. Larger text widens `minWidth`, so columns drop out. */
export function useGridCellStyle(columnCount: number, minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  // With any gap between cells, this basis leaves no room for one more column.
  return { flexGrow: 1, flexBasis: `${100 / (columnCount + 1)}%`, minWidth: minWidth * fontScale };
}
