// The patient's goals, interventions and review date.

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditableSection } from '@/components/profile/EditableSection';
import type { IPatientIdProps } from '@/components/profile/profile.types';
import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { Badge } from '@/components/ui/Badge';
import { FormDateField, FormTextField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { buildPlanUpdate, EMPTY_PLAN, getTreatmentPlan, isReviewDue } from '@/domain/patients/treatmentPlan';
import type { TRecord } from '@/domain/tables';
import { treatmentPlans } from '@/domain/tables/patientTables';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';

const planSchema = z.object(treatmentPlans.fields).omit({ patientId: true });

interface IPlanSheetProps extends IPatientIdProps {
    original: TRecord<'treatmentPlans'> | undefined;
    onClose: () => void;
}

function PlanSheet({ patientId, original, onClose }: IPlanSheetProps): ReactNode {
    const { t } = useTranslation('patients');
    const form = useAppForm({ schema: planSchema, defaultValues: original ?? EMPTY_PLAN });
    const savePlan = useRecordSave(buildPlanUpdate);
    return (
        <FormSheet
            title={t('plan.edit')}
            form={form}
            onSubmit={(fields) => savePlan({ patientId, original, fields })}
            onClose={onClose}
        >
            <FormTextField control={form.control} name="goals" label={t('plan.goals')} multiline />
            <FormTextField control={form.control} name="interventions" label={t('plan.interventions')} multiline />
            <FormDateField
                control={form.control}
                name="reviewDate"
                label={t('plan.reviewDate')}
                hint={t('plan.reviewHint')}
                isOptional
            />
        </FormSheet>
    );
}

function PlanValues({ plan }: { plan: TRecord<'treatmentPlans'> }): ReactNode {
    const { t } = useTranslation('patients');
    const { formatLongDate } = useFormatters();
    const today = useToday();
    const emptyText = t('notRecorded');
    return (
        <>
            <LabeledValue label={t('plan.goals')} value={plan.goals} emptyText={emptyText} />
            <LabeledValue label={t('plan.interventions')} value={plan.interventions} emptyText={emptyText} />
            <LabeledValue
                label={t('plan.reviewDate')}
                value={plan.reviewDate && formatLongDate(plan.reviewDate)}
                emptyText={emptyText}
            />
            {isReviewDue(plan, today) && <Badge tone="warning" icon={CalendarClock} label={t('plan.reviewDue')} />}
            <SyncStateIcon table="treatmentPlans" id={plan.id} hasLabel isHiddenWhenSynced />
        </>
    );
}

export const TreatmentPlanSection = memo(function TreatmentPlanSection({ patientId }: IPatientIdProps): ReactNode {
    const { t } = useTranslation('patients');
    const plan = useRecordQuery(['treatmentPlan', patientId], (records) => getTreatmentPlan(patientId, records), {
        rootId: patientId,
        tables: ['treatmentPlans'],
    });
    return (
        <EditableSection
            title={t('plan.title')}
            editLabel={t('plan.edit')}
            record={plan}
            emptyMessage={t('plan.empty')}
            renderSheet={(props) => <PlanSheet patientId={patientId} {...props} />}
        >
            {plan && <PlanValues plan={plan} />}
        </EditableSection>
    );
});
