import { useEffect, useState, type ReactNode } from 'react';

/** Mounts its children a frame late, so that the tap that brought them is answered first. */
export function NextFrame({ children }: { children: ReactNode }) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return due && children;
}
