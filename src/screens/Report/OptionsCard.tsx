import { useTranslation } from 'react-i18next';
import { Card, DateField, FieldError, LabelledChipGroup, Notice } from '../../components';
import { LANGUAGES } from '../../diary';
import { REPORT_LAYOUTS, REPORT_PERIODS } from '../../report';
import type { ReportFormState } from './useReportForm';

export function OptionsCard({ control, options, periodModel, changeOptions }: ReportFormState) {
  const { t } = useTranslation();
  return (
    <Card>
      <LabelledChipGroup
        label={t('report.period')}
        options={REPORT_PERIODS}
        getLabel={(period) => t(`report.periods.${period}`)}
        value={options.period}
        onChange={(period) => changeOptions({ period })}
      />
      {options.period === 'custom' && (
        <>
          <DateField control={control} name="start" label={t('report.start')} />
          <DateField control={control} name="end" label={t('report.end')} />
        </>
      )}
      {periodModel === null && <FieldError message={t('common.validation.endBeforeStart')} />}
      {periodModel?.isEmpty && (
        <Notice
          tone="amber"
          icon="calendar-remove-outline"
          title={t('report.emptyPeriod.title')}
          message={t('report.emptyPeriod.message')}
        />
      )}
      <LabelledChipGroup
        label={t('report.layout')}
        options={REPORT_LAYOUTS}
        getLabel={(layout) => t(`report.layouts.${layout}`)}
        value={options.layout}
        onChange={(layout) => changeOptions({ layout })}
      />
      <LabelledChipGroup
        label={t('report.language')}
        options={LANGUAGES}
        getLabel={(language) => t(`settings.languages.${language}`)}
        value={options.language}
        onChange={(language) => changeOptions({ language })}
      />
    </Card>
  );
}
