import type { ProgressListener } from '../services';

/** Reports `fraction`, then yields to the event loop so that the screen can draw it before the next blocking step. */
export function reportProgress(onProgress: ProgressListener, fraction: number): Promise<void> {
  onProgress(fraction);
  return new Promise((resolve) => setTimeout(resolve, 0));
}
