// One row of the file: the patient as read, the row's status, and the controls to select or fix it.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/fields/Checkbox';
import { ChoiceLabel } from '@/components/ui/fields/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { formatPatientName } from '@/domain/patients/name';
import type { IParsedRow } from '@/domain/transfer/parsing/parseRow';
import { isSelectable, type IPreviewRow, type TRowStatus } from '@/domain/transfer/preview';
import { useRowText } from '@/hooks/transfer/useRowText';
import type { TTone } from '@/styles/tones';

const STATUS_TONES: Record<TRowStatus, TTone> = {
    ready: 'success',
    needsFix: 'danger',
    duplicate: 'warning',
    deceased: 'neutral',
    imported: 'neutral',
};

interface IPreviewRowProps extends IPreviewRow {
    onToggle: (row: IPreviewRow) => void;
    onEdit: (row: IParsedRow) => void;
}

export const PreviewRow = memo(function PreviewRow({ onToggle, onEdit, ...previewRow }: IPreviewRowProps): ReactNode {
    const { t } = useTranslation('transfer');
    const { describeDetails, describeHealthRecord, listStatusNotes } = useRowText();
    const { row, status, isSelected } = previewRow;
    const { rowNumber } = row.source;
    const needsFix = status === 'needsFix';
    const name = formatPatientName(row.patient).trim() || t('preview.noName');
    const details = describeDetails(row.patient);
    const healthRecord = describeHealthRecord(row.patient);

    return (
        <View className="px-4 pb-2">
            <Card className="gap-0 pt-1 pr-2 pb-3">
                <View className="flex-row items-center gap-1">
                    {isSelectable(status) ? (
                        <Checkbox
                            label={name}
                            description={details}
                            value={isSelected}
                            onChange={() => onToggle(previewRow)}
                            className="flex-1"
                        />
                    ) : (
                        <View className="min-h-12 flex-1 flex-row items-center gap-3 py-2.5">
                            <Icon
                                icon={needsFix ? TriangleAlert : CircleCheck}
                                color={needsFix ? 'danger' : 'muted'}
                                size={24}
                            />
                            <ChoiceLabel label={name} description={details} />
                        </View>
                    )}
                    {status !== 'imported' && (
                        <IconButton
                            icon={Pencil}
                            label={needsFix ? t('fix.fixRow', { rowNumber }) : t('fix.editRow', { rowNumber })}
                            variant={needsFix ? 'secondary' : 'ghost'}
                            onPress={() => onEdit(row)}
                        />
                    )}
                </View>
                <View className="gap-1.5 pr-2 pl-9">
                    {healthRecord ? (
                        <AppText variant="small" tone="muted" numberOfLines={2}>
                            {healthRecord}
                        </AppText>
                    ) : null}
                    <View className="flex-row flex-wrap items-center gap-2">
                        <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
                        <AppText variant="caption" tone="muted">
                            {t('preview.rowNumber', { rowNumber })}
                        </AppText>
                    </View>
                    {listStatusNotes(previewRow).map((note, index) => (
                        <AppText key={index} variant="small">
                            {note}
                        </AppText>
                    ))}
                </View>
            </Card>
        </View>
    );
});
