// The clinician's own measures, such as A1c, peak flow or pain.

import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryLoadingState } from '@/components/disorders/LibraryStates';
import { EmptyState } from '@/components/feedback/EmptyState';
import { MeasureSheet } from '@/components/measures/MeasureSheet';
import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Page } from '@/components/ui/layout/Page';
import { ListRow } from '@/components/ui/ListRow';
import { ActionMenu } from '@/components/ui/overlay/ActionMenu';
import { buildMeasureDeletion } from '@/domain/assessments/measures';
import type { TRecord } from '@/domain/tables';
import { useMeasures } from '@/hooks/assessments/useAssessments';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useUndoableSave } from '@/hooks/records/useUndoableSave';
import { useFormatters } from '@/hooks/ui/useFormatters';

function MeasureRow({ measure, onEdit }: { measure: TRecord<'measures'>; onEdit: () => void }): ReactNode {
    const { t } = useTranslation(['assessments', 'common']);
    const { formatNumber } = useFormatters();
    const saveDeletion = useUndoableSave(buildMeasureDeletion);
    const { name, unit, minValue, maxValue, betterDirection, target } = measure;
    const subtitleParts = [
        t('measures.range', { min: formatNumber(minValue), max: formatNumber(maxValue), unit }).trim(),
        t(`measures.directions.${betterDirection}`),
        target !== null && t('target', { value: formatNumber(target) }),
    ];
    const actions = [
        { label: t('common:actions.edit'), icon: Pencil, onPress: onEdit },
        {
            label: t('common:actions.delete'),
            description: t('measures.deleteHint'),
            icon: Trash,
            isDestructive: true,
            onPress: (): void => void saveDeletion(measure, t('measures.deleted')),
        },
    ];
    return (
        <ListRow
            title={name}
            subtitle={subtitleParts.filter(Boolean).join(' · ')}
            leading={<IconTile icon={Ruler} />}
            actions={<ActionMenu title={name} actions={actions} />}
            onPress={onEdit}
        >
            <SyncStateIcon table="measures" id={measure.id} hasLabel isHiddenWhenSynced />
        </ListRow>
    );
}

export function MeasuresScreen(): ReactNode {
    const { t } = useTranslation(['assessments', 'shell']);
    const measures = useMeasures();
    const isLoaded = useIsTierComplete('summary');
    const [editing, setEditing] = useState<{ original?: TRecord<'measures'> } | null>(null);
    const addAction = { label: t('measures.add'), icon: Plus, onPress: (): void => setEditing({}) };
    return (
        <Page
            title={t('shell:destinations.measures')}
            backHref="/"
            footer={
                measures.length > 0 && (
                    <ActionBar>
                        <Button {...addAction} />
                    </ActionBar>
                )
            }
        >
            {!isLoaded && <LibraryLoadingState />}
            {isLoaded && measures.length === 0 && (
                <EmptyState
                    icon={Ruler}
                    title={t('measures.emptyTitle')}
                    message={t('measures.emptyMessage')}
                    action={addAction}
                />
            )}
            {measures.length > 0 && (
                <>
                    <AppText tone="muted">{t('measures.description')}</AppText>
                    <ListCard>
                        {measures.map((original) => (
                            <MeasureRow key={original.id} measure={original} onEdit={() => setEditing({ original })} />
                        ))}
                    </ListCard>
                </>
            )}
            {editing && <MeasureSheet {...editing} onClose={() => setEditing(null)} />}
        </Page>
    );
}
