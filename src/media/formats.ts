const BYTES_PER_UNIT = 1024;
const SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];

export function formatFileSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= BYTES_PER_UNIT && unitIndex < SIZE_UNITS.length - 1) {
    value /= BYTES_PER_UNIT;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`;
}

/** Returns the elapsed whole seconds as `m:ss`. */
export function formatPosition(positionMs: number): string {
  const totalSeconds = Math.floor(positionMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Returns `m:ss`. A duration below one second shows as `0:01`. */
export function formatDuration(durationSeconds: number): string {
  return formatPosition(Math.max(1, Math.round(durationSeconds)) * 1000);
}

/** Returns the extension in upper case, or undefined when `fileName` has none. */
export function getFileExtension(fileName: string): string | undefined {
  return /.\.([a-z0-9]{1,5})$/i.exec(fileName)?.[1]?.toUpperCase();
}

/** Returns for example `PDF · 4.2 MB`. */
export function formatFileDetails(fileName: string, sizeBytes: number): string {
  return [getFileExtension(fileName), formatFileSize(sizeBytes)].filter(Boolean).join(' · ');
}

export function convertToPercent(fraction: number): number {
  return Math.floor(fraction * 100);
}
