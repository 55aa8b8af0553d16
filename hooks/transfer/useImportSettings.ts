// The chosen sheet, column mapping and answers for an opened file, and its rows as parsed with them.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { findPatientTableIndex, matchColumns, remapColumn } from '@/domain/transfer/parsing/columns';
import { parseTable, type IParsedTable } from '@/domain/transfer/parsing/parseTable';
import type { IColumnConventions, IImportTable, TColumnMapping, TImportField } from '@/domain/transfer/types';
import type { IOpenedFile } from '@/hooks/transfer/useImportFile';
import { useToday } from '@/hooks/ui/useNow';

interface ITableSettings {
    tableIndex: number;
    mapping: TColumnMapping;
    answers: IColumnConventions;
}

export interface IImportSettings extends ITableSettings {
    table: IImportTable;
    /** While `isParsing` is set, this is the result of the previous settings. */
    parsedTable: IParsedTable | undefined;
    isParsing: boolean;
    selectTable: (tableIndex: number) => void;
    mapColumn: (columnIndex: number, field: TImportField | null) => void;
    setAnswers: (answers: Partial<IColumnConventions>) => void;
}

function createTableSettings(file: IOpenedFile, tableIndex: number): ITableSettings {
    return {
        tableIndex,
        mapping: matchColumns(file.tables[tableIndex]),
        answers: { dateOrder: null, sexOfLetterM: null },
    };
}

export function useImportSettings(file: IOpenedFile): IImportSettings {
    const today = useToday();
    const [settings, setSettings] = useState(() => createTableSettings(file, findPatientTableIndex(file.tables)));
    const { tableIndex, mapping, answers } = settings;
    const table = file.tables[tableIndex];

    const { data: parsedTable, isFetching } = useQuery({
        queryKey: ['importRows', file.id, settings, today],
        queryFn: ({ signal }) => parseTable(table, { mapping, answers, today, signal }),
        placeholderData: keepPreviousData,
        throwOnError: true,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
    });

    return {
        ...settings,
        table,
        parsedTable,
        isParsing: isFetching,
        selectTable: (index) => setSettings(index === tableIndex ? settings : createTableSettings(file, index)),
        mapColumn: (columnIndex, field) =>
            setSettings({ ...settings, mapping: remapColumn(mapping, columnIndex, field) }),
        setAnswers: (newAnswers) => setSettings({ ...settings, answers: { ...answers, ...newAnswers } }),
    };
}
