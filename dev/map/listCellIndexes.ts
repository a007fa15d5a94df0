/** Returns the indexes of the grid cells that span `values`, and one more on each side. */
export function listCellIndexes(values: readonly number[], cellSize: number): number[] {
  const firstIndex = Math.floor(Math.min(...values) / cellSize) - 1;
  const lastIndex = Math.floor(Math.max(...values) / cellSize) + 1;
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => firstIndex + index);
}
