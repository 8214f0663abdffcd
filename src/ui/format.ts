// Hermes has no Intl.PluralRules or Intl.RelativeTimeFormat. The words are English; numbers and dates
// follow the device locale.
const countFormat = new Intl.NumberFormat();
const oneDecimalFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });

const BYTE_UNITS = ['bytes', 'KB', 'MB', 'GB', 'TB'];
const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** "1 album", "1,200 albums". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** "12,480 photos and videos". */
export function formatAssetCount(count: number): string {
  return formatQuantity(count, 'photo or video', 'photos and videos');
}

/** Rounds down, so that "100%" means finished. */
export function formatPercent(fraction: number): string {
  // The epsilon keeps 0.29 * 100, which is 28.999…, at 29.
  return percentFormat.format(Math.floor(fraction * 100 + 1e-9) / 100);
}

function getByteUnitIndex(byteCount: number): number {
  const unitIndex = BYTE_UNITS.findIndex((_, index) => Math.round(byteCount / 1000 ** index) < 1000);
  return unitIndex === -1 ? BYTE_UNITS.length - 1 : unitIndex;
}

function formatByteValue(byteCount: number, unitIndex: number): string {
  const value = byteCount / 1000 ** unitIndex;
  return oneDecimalFormat.format(value < 10 ? value : Math.round(value));
}

/** In decimal units, as drives are sold and as the phone reports storage: "3.6 GB", "210 GB". */
export function formatBytes(byteCount: number): string {
  const unitIndex = getByteUnitIndex(byteCount);
  if (unitIndex === 0) return formatQuantity(Math.round(byteCount), 'byte');
  return `${formatByteValue(byteCount, unitIndex)} ${BYTE_UNITS[unitIndex] ?? ''}`;
}

/** "1.9 of 3.6 GB". */
export function formatByteProgress(byteCount: number, totalByteCount: number): string {
  return `${formatByteValue(byteCount, getByteUnitIndex(totalByteCount))} of ${formatBytes(totalByteCount)}`;
}

/** "Jan 3, 2027". */
export function formatDate(time: number): string {
  return new Date(time).toLocaleDateString(undefined, { year: 'numeric', month: 'short', day: 'numeric' });
}

function formatDay(time: number, currentTime: number): string {
  const date = new Date(time);
  const today = new Date(currentTime);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  if (date.getFullYear() !== today.getFullYear()) return formatDate(time);
  return date.toLocaleDateString(undefined, { month: 'short', day: 'numeric' });
}

/** "Today, 9:38 AM", "Jan 3, 6:12 PM"; with the year when it is not the current one. */
export function formatDateTime(time: number, currentTime: number): string {
  const timeOfDay = new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${formatDay(time, currentTime)}, ${timeOfDay}`;
}

function formatMinutes(minuteCount: number): string {
  if (minuteCount < 60) return `${minuteCount} min`;
  const hours = `${formatCount(Math.floor(minuteCount / 60))} h`;
  return minuteCount % 60 === 0 ? hours : `${hours} ${minuteCount % 60} min`;
}

/** "8 s", "1 min 52 s", "2 h 5 min". */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.max(1, Math.round(durationMs / SECOND_MS));
  if (secondCount < 60) return `${secondCount} s`;
  const minuteCount = Math.floor(secondCount / 60);
  if (minuteCount >= 60 || secondCount % 60 === 0) return formatMinutes(minuteCount);
  return `${minuteCount} min ${secondCount % 60} s`;
}

/** "About 3 min left". */
export function formatRemainingTime(remainingMs: number): string {
  if (remainingMs < MINUTE_MS) return 'Less than a minute left';
  return `About ${formatMinutes(Math.round(remainingMs / MINUTE_MS))} left`;
}

/** "0:24", "1:02:40". */
export function formatVideoDuration(durationMs: number): string {
  const secondCount = Math.round(durationMs / SECOND_MS);
  const minuteCount = Math.floor(secondCount / 60);
  const seconds = String(secondCount % 60).padStart(2, '0');
  if (minuteCount < 60) return `${minuteCount}:${seconds}`;
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}:${seconds}`;
}

/** "Travel SSD/Photo Backup", followed by `relativePath` when given. */
export function formatDrivePath(
  destination: { volumeName: string; displayPath: string },
  relativePath = '',
): string {
  const directoryNames = destination.displayPath.split('/');
  return [destination.volumeName, ...directoryNames, relativePath].filter((part) => part !== '').join('/');
}
