import { useEffect, useEffectEvent, useState } from 'react';

/** Follows `value` once every `intervalMs`. */
export function useSampledValue<Value>(value: Value, intervalMs: number): Value {
  const [sampledValue, setSampledValue] = useState(value);
  const sampleValue = useEffectEvent(() => {
    setSampledValue(value);
  });
  useEffect(() => {
    const timer = setInterval(sampleValue, intervalMs);
    return () => {
      clearInterval(timer);
    };
  }, [intervalMs]);
  return sampledValue;
}
