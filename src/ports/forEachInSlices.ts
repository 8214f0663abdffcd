const SLICE_LENGTH = 1000;

/**
 * Like `forEach`, but lets the screen update between slices. One directory can hold a whole library,
 * as the camera's does on Android.
 */
export async function forEachInSlices<Value>(
  values: Iterable<Value>,
  handleValue: (value: Value) => void,
): Promise<void> {
  let count = 0;
  for (const value of values) {
    handleValue(value);
    count += 1;
    if (count % SLICE_LENGTH === 0) await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
}
