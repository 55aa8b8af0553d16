// The file's columns, with sample values and the field that each one fills. Pressing a column changes its field.

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { SelectSheet } from '@/components/ui/fields/SelectField';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { AppText } from '@/components/ui/AppText';
import { IMPORT_FIELDS, type IImportTable, type TColumnMapping, type TImportField } from '@/domain/transfer/types';

const SAMPLED_ROW_COUNT = 50;
const SAMPLE_VALUE_COUNT = 3;
const NOT_IMPORTED = 'notImported';

interface IColumnListProps {
    table: IImportTable;
    mapping: TColumnMapping;
    onMapColumn: (columnIndex: number, field: TImportField | null) => void;
}

function listSampleValues({ rows }: IImportTable, columnIndex: number): string[] {
    const values = rows.slice(0, SAMPLED_ROW_COUNT).map(({ cells }) => (cells[columnIndex] ?? '').trim());
    return [...new Set(values)].filter(Boolean).slice(0, SAMPLE_VALUE_COUNT);
}

export function ColumnList({ table, mapping, onMapColumn }: IColumnListProps): ReactNode {
    const { t } = useTranslation('transfer');
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const getColumnName = (index: number): string =>
        table.headers[index] || t('columns.unnamed', { columnNumber: index + 1 });
    const mappedIndexes = [...mapping.keys()].filter((index) => mapping[index] !== null);
    const unmappedIndexes = [...mapping.keys()].filter((index) => mapping[index] === null);

    function renderColumn(index: number): ReactNode {
        const field = mapping[index];
        return (
            <ListRow
                key={index}
                title={getColumnName(index)}
                status={field && <Badge label={t(`fields.${field}`)} tone="accent" />}
                onPress={() => setEditedIndex(index)}
            >
                <AppText variant="small" tone="muted" numberOfLines={1}>
                    {listSampleValues(table, index).join(' · ') || t('columns.noSample')}
                </AppText>
            </ListRow>
        );
    }

    return (
        <>
            {mappedIndexes.length > 0 && (
                <Section title={t('columns.mapped')} description={t('columns.mappedDescription')}>
                    <ListCard>{mappedIndexes.map(renderColumn)}</ListCard>
                </Section>
            )}
            {unmappedIndexes.length > 0 && (
                <Section title={t('columns.unmapped')} description={t('columns.unmappedDescription')}>
                    <ListCard>{unmappedIndexes.map(renderColumn)}</ListCard>
                </Section>
            )}
            {editedIndex !== null && (
                <SelectSheet
                    label={t('columns.pickerTitle', { name: getColumnName(editedIndex) })}
                    options={([NOT_IMPORTED, ...IMPORT_FIELDS] as const).map((value) => ({
                        value,
                        label: t(`fields.${value}`),
                    }))}
                    value={mapping[editedIndex] ?? NOT_IMPORTED}
                    onChange={(value) => onMapColumn(editedIndex, value === NOT_IMPORTED ? null : value)}
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </>
    );
}
