// The patient's earlier flags, each with what was done about it.

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IPatientIdProps } from '@/components/profile/profile.types';
import { RiskFlagActionSheet } from '@/components/questionnaires/RiskFlagActionSheet';
import { RiskFlagSummary } from '@/components/questionnaires/RiskFlagSummary';
import { Button } from '@/components/ui/Button';
import { CappedList } from '@/components/ui/CappedList';
import { Card } from '@/components/ui/Card';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Section } from '@/components/ui/Section';
import { listFlagActions, listRiskFlags, type TRiskFlag } from '@/domain/instruments/riskFlags';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function PastRiskFlagsSection({ patientId }: IPatientIdProps): ReactNode {
    const { t } = useTranslation('questionnaires');
    const { formatDateTime } = useFormatters();
    const [selectedFlag, setSelectedFlag] = useState<TRiskFlag | null>(null);
    const entries = useRecordQuery(
        ['pastRiskFlags', patientId],
        (records) =>
            listRiskFlags(patientId, records)
                .map((flag) => ({ flag, actions: listFlagActions(flag, records) }))
                .filter(({ actions }) => actions.length > 0),
        { rootId: patientId, tables: ['riskFlags', 'riskFlagActions'] },
    );
    if (entries.length === 0) {
        return null;
    }
    return (
        <Section title={t('flags.pastTitle')}>
            <CappedList
                items={entries}
                initialCount={1}
                renderItem={({ flag, actions }) => (
                    <Card key={flag.id}>
                        <RiskFlagSummary flag={flag} />
                        {actions.map(({ id, note, recordedAt }) => (
                            <LabeledValue
                                key={id}
                                label={t('flags.recordedAt', { dateTime: formatDateTime(recordedAt) })}
                                value={note}
                            />
                        ))}
                        <Button
                            variant="outline"
                            size="sm"
                            label={t('flags.addNote')}
                            className="self-start"
                            onPress={() => setSelectedFlag(flag)}
                        />
                    </Card>
                )}
            />
            {selectedFlag && <RiskFlagActionSheet flags={[selectedFlag]} onClose={() => setSelectedFlag(null)} />}
        </Section>
    );
}
