import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useDiary, useServices } from '../../hooks';
import { countMissingFiles } from '../../storage';

export function MissingFilesNotice() {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const diary = useDiary();
  const [count, setCount] = useState(0);

  useEffect(() => {
    // When the directory cannot be listed, creating the backup fails and reports it.
    countMissingFiles(fileSystem, diary).then(setCount, () => undefined);
  }, [fileSystem, diary]);

  return (
    count > 0 && (
      <Notice
        tone="amber"
        icon="file-alert-outline"
        title={t('backup.missingFiles', { count })}
        message={t('backup.missingFilesHint')}
      />
    )
  );
}
