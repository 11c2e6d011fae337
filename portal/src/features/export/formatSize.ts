export function formatSize(byteCount: number): string {
  const isLarge = byteCount >= 1_000_000;
  return (byteCount / (isLarge ? 1_000_000 : 1_000)).toLocaleString(undefined, {
    style: 'unit',
    unit: isLarge ? 'megabyte' : 'kilobyte',
    maximumFractionDigits: isLarge ? 1 : 0,
  });
}
