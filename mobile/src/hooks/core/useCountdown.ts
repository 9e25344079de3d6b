import { useEffect, useState } from 'react';

/** Counts down from mount by the clock, so time spent in another app counts too. */
export function useCountdown(durationMs: number): { remainingSeconds: number; restart(): void } {
  const [nowMs, setNowMs] = useState(Date.now);
  const [endMs, setEndMs] = useState(nowMs + durationMs);
  const isRunning = nowMs < endMs;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingSeconds: Math.max(0, Math.ceil((endMs - nowMs) / 1000)),
    restart() {
      const startMs = Date.now();
      setNowMs(startMs);
      setEndMs(startMs + durationMs);
    },
  };
}
