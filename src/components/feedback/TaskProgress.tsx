import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { ProgressBar } from '../display/ProgressBar';

/** Names a long-running task above its progress bar. */
export function TaskProgress({ label, fraction }: { label: string; fraction: number }) {
  return (
    <Card>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
    </Card>
  );
}
