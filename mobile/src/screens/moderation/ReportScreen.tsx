import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isGroupContent } from '@streamside/domain/moderation/report';

import { ReasonPicker } from '@/components/moderation/ReasonPicker';
import { Checkbox } from '@/components/ui/Checkbox';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useReportForm } from '@/hooks/moderation/useReportForm';
import { useIsBlocked } from '@/hooks/moderation/useVisibility';
import { useDisplayName } from '@/hooks/profiles/useProfile';
import type { ScreenProps } from '@/types/routes';

export function ReportScreen({ route: { params: target } }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const name = useDisplayName(target.userId);
  const [wasBlocked] = useState(useIsBlocked(target.userId));
  const form = useReportForm(target);

  return (
    <FormScreen
      title={t(`moderation.report.titles.${target.type}`)}
      message={
        isGroupContent(target)
          ? t('moderation.report.groupAudience')
          : t('moderation.report.supportAudience', { name })
      }
      errorMessage={form.errorMessage}
      submit={{
        label: t('moderation.report.submit'),
        isBusy: form.submit.isPending,
        onPress: form.submit.run,
      }}
    >
      <ReasonPicker selectedReason={form.reason} onSelect={form.setReason} />
      {!wasBlocked && (
        <Checkbox
          label={t('moderation.report.alsoBlock', { name })}
          isChecked={form.isBlockChecked}
          onChange={form.setIsBlockChecked}
        />
      )}
      <TextField
        label={t('moderation.report.details')}
        isOptional
        multiline
        {...form.detailsField}
      />
    </FormScreen>
  );
}
