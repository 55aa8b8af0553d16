// Raises risk flags from questionnaire answers. A flag stays open until the clinician records an action for it.

import { deriveId } from '@/domain/ids';
import type { IInstrument } from '@/domain/instruments/instruments';
import type { TItemAnswers } from '@/domain/instruments/scoring';
import {
    buildCreate,
    buildCreateIfAbsent,
    type IChange,
    type IChangeContext,
    type IRecordReader,
} from '@/domain/records';
import { compareAscending, compareDescending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export type TRiskFlag = TRecord<'riskFlags'>;

export interface IQuestionnaireAnswers {
    patientId: string;
    instrument: IInstrument;
    attemptId: string;
    /** An item past the end of the list has not been reached, and is not skipped. */
    answers: TItemAnswers;
}

export function isFlaggedAnswer(
    instrument: IInstrument,
    itemIndex: number,
    answer: number | null | undefined,
): boolean {
    if (answer === undefined || !instrument.flagItemIndexes.includes(itemIndex)) {
        return false;
    }
    return answer === null || instrument.optionScores[answer] > 0;
}

/** Each distinct flagged answer of an attempt raises one flag, however often the attempt is saved. */
export function buildRiskFlags(input: IQuestionnaireAnswers, { now }: IChangeContext): IChange[] {
    const { patientId, instrument, attemptId, answers } = input;
    return instrument.flagItemIndexes
        .filter((itemIndex) => isFlaggedAnswer(instrument, itemIndex, answers[itemIndex]))
        .map((itemIndex) =>
            buildCreateIfAbsent('riskFlags', deriveId('riskFlags', attemptId, itemIndex, answers[itemIndex]), {
                patientId,
                instrumentId: instrument.id,
                itemIndex,
                answerIndex: answers[itemIndex],
                raisedAt: now.toISOString(),
                attemptId,
            }),
        );
}

export function buildRiskFlagActions(
    { flags, note }: { flags: TRiskFlag[]; note: string },
    { now, createId }: IChangeContext,
): IChange[] {
    return flags.map(({ id }) =>
        buildCreate('riskFlagActions', createId(), { riskFlagId: id, note, recordedAt: now.toISOString() }),
    );
}

export function listFlagActions(flag: TRiskFlag, records: IRecordReader): TRecord<'riskFlagActions'>[] {
    return records
        .listByRoot('riskFlagActions', flag.patientId)
        .filter(({ riskFlagId }) => riskFlagId === flag.id)
        .sort(compareAscending(({ recordedAt }) => recordedAt));
}

/** Lists the flags of one patient, or of every patient when `patientId` is undefined, from the latest. */
export function listRiskFlags(patientId: string | undefined, records: IRecordReader): TRiskFlag[] {
    const flags = patientId ? records.listByRoot('riskFlags', patientId) : records.listRecords('riskFlags');
    return flags.sort(compareDescending(({ raisedAt }) => raisedAt));
}

export function listOpenRiskFlags(patientId: string | undefined, records: IRecordReader): TRiskFlag[] {
    return listRiskFlags(patientId, records).filter((flag) => listFlagActions(flag, records).length === 0);
}
