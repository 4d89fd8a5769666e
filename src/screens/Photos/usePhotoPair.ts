import { useCallback, useMemo, useState } from 'react';
import { findById, type ProgressPhoto } from '../../diary';

/** Returns the newest photo and the oldest one of its zone, or the oldest of all when its zone has no other. */
function getDefaultIds(photos: readonly ProgressPhoto[]): string[] {
  const newest = photos.at(-1);
  const earlierPhotos = photos.slice(0, -1);
  const oldest = earlierPhotos.find(({ zone }) => zone === newest?.zone) ?? earlierPhotos[0];
  return oldest && newest ? [oldest.id, newest.id] : [];
}

/** The selection of up to two of `photos`, in date order. Selecting a third deselects the one selected first. */
export function usePhotoPair(photos: readonly ProgressPhoto[]) {
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);

  const resolveIds = useCallback(
    (ids: string[] | null) => ids?.filter((id) => findById(photos, id)) ?? getDefaultIds(photos),
    [photos],
  );

  const togglePhoto = useCallback(
    (toggledId: string) =>
      setChosenIds((previousIds) => {
        const ids = resolveIds(previousIds);
        return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId].slice(-2);
      }),
    [resolveIds],
  );

  const selectedIds = useMemo(() => {
    const ids = resolveIds(chosenIds);
    return photos.map(({ id }) => id).filter((id) => ids.includes(id));
  }, [photos, chosenIds, resolveIds]);

  return { selectedIds, togglePhoto };
}
