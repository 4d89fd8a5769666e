import { useCallback, useEffect, useRef, useState } from 'react';
import type { Services } from '../services';
import { discardPreparedFile, prepareFile, type PreparedFile } from '../storage';
import { diagnoseFileError, type FileProblem } from './useFileProblems';
import { useServices } from './useServices';

export type FileKind = 'document' | 'photo';
export type FileSource = 'camera' | 'library' | 'files';

export interface FileSelection {
  kind: FileKind;
  file: PreparedFile | null;
  /** Why the last attempt yielded no file. */
  problem: FileProblem | null;
  pendingSource: FileSource | null;
  /** Resolves with the new `file`, or with null after setting `problem`. */
  selectFile(source: FileSource): Promise<PreparedFile | null>;
  clearFile(): void;
}

function openPicker({ filePicker, imagePicker }: Services, source: FileSource) {
  if (source === 'files') {
    return filePicker.pickDocument();
  }
  return source === 'camera' ? imagePicker.takePhoto() : imagePicker.pickPhoto();
}

async function requestFile(
  services: Services,
  source: FileSource,
  kind: FileKind,
): Promise<PreparedFile | FileProblem> {
  try {
    const result = await openPicker(services, source);
    switch (result.status) {
      case 'picked':
        return await prepareFile(services, result.file, kind);
      case 'cancelled':
        return 'cancelled';
      case 'denied':
        return source === 'camera' ? 'cameraDenied' : 'libraryDenied';
      case 'unavailable':
        return 'noCamera';
    }
  } catch (error) {
    return diagnoseFileError(services.fileSystem, error);
  }
}

/** Holds a picked and checked file. Its temporary copy is removed when it is cleared, replaced or unmounted. */
export function useFileSelection(kind: FileKind): FileSelection {
  const services = useServices();
  const { fileSystem } = services;
  const [file, setFile] = useState<PreparedFile | null>(null);
  const [problem, setProblem] = useState<FileProblem | null>(null);
  const [pendingSource, setPendingSource] = useState<FileSource | null>(null);
  const isMounted = useRef(false);
  // An unmount can precede the render of `file`, so the cleanup reads this ref.
  const ownedFile = useRef<PreparedFile | null>(null);

  const replaceFile = useCallback(
    (nextFile: PreparedFile | null) => {
      if (ownedFile.current) {
        discardPreparedFile(fileSystem, ownedFile.current);
      }
      ownedFile.current = nextFile;
      setFile(nextFile);
    },
    [fileSystem],
  );

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      replaceFile(null);
    };
  }, [replaceFile]);

  async function selectFile(source: FileSource) {
    setProblem(null);
    setPendingSource(source);
    const result = await requestFile(services, source, kind);
    setPendingSource(null);
    if (typeof result === 'string') {
      setProblem(result);
      return null;
    }
    if (!isMounted.current) {
      await discardPreparedFile(fileSystem, result);
      return null;
    }
    replaceFile(result);
    return result;
  }

  return { kind, file, problem, pendingSource, selectFile, clearFile: () => replaceFile(null) };
}
