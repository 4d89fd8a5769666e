import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, DateField, Field, FieldError, Notice } from '../../components';
import { LANGUAGES } from '../../diary';
import { REPORT_LAYOUTS, REPORT_PERIODS } from '../../report';
import type { ReportFormState } from './useReportForm';

export function OptionsCard({ control, options, periodModel, changeOptions }: ReportFormState) {
  const { t } = useTranslation();
  return (
    <Card>
      <Field label={t('report.period')}>
        <ChipGroup
          accessibilityLabel={t('report.period')}
          options={REPORT_PERIODS}
          getLabel={(period) => t(`report.periods.${period}`)}
          value={options.period}
          onChange={(period) => changeOptions({ period })}
        />
      </Field>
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
      <Field label={t('report.layout')}>
        <ChipGroup
          accessibilityLabel={t('report.layout')}
          options={REPORT_LAYOUTS}
          getLabel={(layout) => t(`report.layouts.${layout}`)}
          value={options.layout}
          onChange={(layout) => changeOptions({ layout })}
        />
      </Field>
      <Field label={t('report.language')}>
        <ChipGroup
          accessibilityLabel={t('report.language')}
          options={LANGUAGES}
          getLabel={(language) => t(`settings.languages.${language}`)}
          value={options.language}
          onChange={(language) => changeOptions({ language })}
        />
      </Field>
    </Card>
  );
}
