import { useState } from 'react';
import { MEASUREMENT_SITES, type Measurement, type MeasurementSite } from '../../diary';

function findFirstMeasuredSite(measurements: readonly Measurement[]): MeasurementSite {
  return MEASUREMENT_SITES.find((site) => measurements.some((measurement) => measurement.site === site)) ?? 'waist';
}

/** Holds the site that the screen shows. It follows a saved measurement, because the editor can change the site. */
export function useShownSite(measurements: readonly Measurement[]) {
  const [site, setSite] = useState(() => findFirstMeasuredSite(measurements));
  const [previousMeasurements, setPreviousMeasurements] = useState(measurements);

  if (measurements !== previousMeasurements) {
    // An edit keeps the identity of every other record.
    const unchangedRecords = new Set(previousMeasurements);
    setSite(measurements.find((measurement) => !unchangedRecords.has(measurement))?.site ?? site);
    setPreviousMeasurements(measurements);
  }

  return [site, setSite] as const;
}
