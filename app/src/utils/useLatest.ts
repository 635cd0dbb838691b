import {useEffect, useRef} from 'react';

/** Gives a function that runs the task as it was last rendered, however late it is called. */
export function useLatest<T>(task: () => T): () => T {
  const latest = useRef(task);
  useEffect(() => {
    latest.current = task;
  });
  return () => latest.current();
}
