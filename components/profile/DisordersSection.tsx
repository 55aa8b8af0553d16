// The patient's active and resolved disorders.

import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { AssignDisorderSheet } from '@/components/profile/AssignDisorderSheet';
import type { IPatientIdProps } from '@/components/profile/profile.types';
import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { Section } from '@/components/ui/Section';
import {
    buildDisorderLinkRemoval,
    buildDisorderResolution,
    listPatientDisorders,
    type IPatientDisorder,
} from '@/domain/patients/patientDisorders';
import { useAssignDisorder } from '@/hooks/patients/useAssignDisorder';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';
import { useFormatters } from '@/hooks/ui/useFormatters';

function PatientDisorderRow({ link, disorder }: IPatientDisorder): ReactNode {
    const { t } = useTranslation(['patients', 'common']);
    const router = useRouter();
    const { formatDate } = useFormatters();
    const assignDisorder = useAssignDisorder();
    const saveResolution = useUndoableSave(buildDisorderResolution);
    const saveRemoval = useUndoableSave(buildDisorderLinkRemoval);
    const isActive = link.status === 'active';
    const sinceText = t('disorders.since', { date: formatDate(link.assignedAt) });

    const actions = [
        isActive && {
            label: t('disorders.resolve'),
            icon: CircleCheck,
            onPress: (): void => void saveResolution(link, t('disorders.resolvedToast')),
        },
        !isActive &&
            !disorder.deleted && {
                label: t('disorders.reopen'),
                icon: RotateCcw,
                onPress: (): void => assignDisorder(link),
            },
        {
            label: t('common:actions.remove'),
            description: t('removeHint'),
            icon: Trash,
            isDestructive: true,
            onPress: (): void => void saveRemoval(link, t('disorders.removedToast')),
        },
    ];
    return (
        <ListRow
            title={disorder.name}
            subtitle={disorder.code ? `${disorder.code} · ${sinceText}` : sinceText}
            tone={isActive ? 'default' : 'muted'}
            status={!isActive && <Badge label={t('disorders.resolved')} />}
            actions={<ActionMenu title={disorder.name} actions={actions} />}
            onPress={disorder.deleted ? undefined : (): void => router.push(`/disorders/${disorder.id}`)}
        >
            <SyncStateIcon table="patientDisorders" id={link.id} hasLabel isHiddenWhenSynced />
        </ListRow>
    );
}

export function DisordersSection({ patientId }: IPatientIdProps): ReactNode {
    const { t } = useTranslation('patients');
    const [isAssigning, setIsAssigning] = useState(false);
    const patientDisorders = useRecordQuery(
        ['patientDisorders', patientId],
        (records) => listPatientDisorders(patientId, records),
        { tables: ['patientDisorders', 'disorders'] },
    );
    return (
        <Section
            title={t('disorders.title')}
            action={{ label: t('disorders.add'), icon: Plus, onPress: () => setIsAssigning(true) }}
        >
            {patientDisorders.length === 0 ? (
                <EmptyNote message={t('disorders.empty')} />
            ) : (
                <ListCard>
                    {patientDisorders.map((item) => (
                        <PatientDisorderRow key={item.link.id} {...item} />
                    ))}
                </ListCard>
            )}
            {isAssigning && <AssignDisorderSheet patientId={patientId} onClose={() => setIsAssigning(false)} />}
        </Section>
    );
}
