import { useEffect, useState } from 'react';
import { resolveFilePath } from '../storage';
import { useServices } from './useServices';

/** Returns the absolute path of a record's `filePath` in this launch's container. */
export function useStoredPath(filePath: string): string {
  return resolveFilePath(useServices().fileSystem, filePath);
}

/** False until the check completes, because nearly every file exists. */
export function useIsFileMissing(filePath: string): boolean {
  const { fileSystem } = useServices();
  const path = useStoredPath(filePath);
  const [missingPath, setMissingPath] = useState<string | null>(null);
  useEffect(() => {
    fileSystem.exists(path).then(
      (exists) => exists || setMissingPath(path),
      () => undefined,
    );
  }, [fileSystem, path]);
  return missingPath === path;
}
