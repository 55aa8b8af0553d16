// What the server remembers about the edit that wrote a value, and how two such edits are ordered.

import type { IEdit } from '@/domain/api/sync';
import type { TFieldDigests } from '@/domain/sync/fieldDigests';

export interface IEditVersion {
    editId: string;
    deviceId: string;
    /** The position among the device's edits: its sequence number or, from a client that sends none, its clock. */
    position: number;
    /** The time of the edit on the server's clock. */
    timeMs: number;
    stamp: number;
    base: number | null;
    /** For an edit that was replayed after a restore, the stamp that it had before. */
    previousStamp?: number;
    /** For an edit that was made before a restore and sent after it, the values that its author saw. */
    baseDigests?: TFieldDigests;
}

export interface IFieldVersion extends IEditVersion {
    /** The fields whose current value this edit wrote. */
    fields: string[];
}

export interface IIncomingVersion extends IEditVersion {
    /** False when `position` is a clock reading, which can go backwards. */
    hasSequence: boolean;
}

export interface IPushContext {
    ownerId: string;
    sessionId: string;
    now: Date;
}

/** `newer` and `older` mean that the later edit was made with knowledge of the earlier one. */
export type TVersionOrder = 'newer' | 'older' | 'concurrent';

export function compareVersions(incoming: IIncomingVersion, current: IEditVersion): TVersionOrder {
    const isSameDevice = incoming.deviceId === current.deviceId;
    if (isSameDevice && incoming.hasSequence) {
        return incoming.position >= current.position ? 'newer' : 'older';
    }
    if (isSameDevice && (incoming.position >= current.position || incoming.timeMs >= current.timeMs)) {
        return 'newer';
    }
    if (incoming.base !== null && (incoming.base >= current.stamp || incoming.base === current.previousStamp)) {
        return 'newer';
    }
    return current.base === incoming.previousStamp ? 'older' : 'concurrent';
}

/** Equal times are ordered by their stamps from before a restore, so that the order of a replay changes nothing. */
export function isLaterVersion(incoming: IEditVersion, current: IEditVersion): boolean {
    if (incoming.timeMs !== current.timeMs) {
        return incoming.timeMs > current.timeMs;
    }
    return (incoming.previousStamp ?? incoming.stamp) >= (current.previousStamp ?? current.stamp);
}

/** Shifts the edit's time by the error of the device's clock, and limits it to the range from 1970 to now. */
export function createVersion(edit: IEdit, stamp: number, sentAt: string, context: IPushContext): IIncomingVersion {
    const nowMs = context.now.getTime();
    const deviceTimeMs = Date.parse(edit.updatedAt);
    const timeMs = edit.receipt?.timeMs ?? deviceTimeMs + nowMs - Date.parse(sentAt);
    return {
        editId: edit.editId,
        deviceId: edit.origin?.deviceId ?? context.sessionId,
        position: edit.origin?.sequence ?? deviceTimeMs,
        hasSequence: edit.origin !== undefined,
        timeMs: Math.max(0, Math.min(timeMs, nowMs)),
        stamp,
        base: edit.base,
        previousStamp: edit.receipt?.stamp ?? undefined,
        baseDigests: edit.baseDigests,
    };
}

/** Moves the time of `incoming` after that of every version that its author had seen. */
export function orderAfterBase(incoming: IIncomingVersion, versions: IFieldVersion[]): IIncomingVersion {
    const seenVersions = versions.filter((version) => compareVersions(incoming, version) === 'newer');
    return { ...incoming, timeMs: Math.max(incoming.timeMs, ...seenVersions.map(({ timeMs }) => timeMs + 1)) };
}

export function findFieldVersion(versions: IFieldVersion[], field: string): IFieldVersion | undefined {
    return versions.find(({ fields }) => fields.includes(field));
}

export function removeFieldVersions(versions: IFieldVersion[], fieldNames: string[]): IFieldVersion[] {
    return versions
        .map((version) => ({ ...version, fields: version.fields.filter((field) => !fieldNames.includes(field)) }))
        .filter(({ fields }) => fields.length > 0);
}

export function setFieldVersions(
    versions: IFieldVersion[],
    fieldNames: string[],
    { hasSequence: _hasSequence, ...version }: IIncomingVersion,
): IFieldVersion[] {
    return [...removeFieldVersions(versions, fieldNames), { fields: fieldNames, ...version }];
}
