import { useEffect } from 'react';
import type { AdBannerProps } from '../billing';

/** The app includes no ad library, so every banner fails to load and its slot stays collapsed. */
export function UnavailableAdBanner({ onError }: AdBannerProps): null {
  useEffect(() => {
    onError();
  }, [onError]);
  return null;
}
