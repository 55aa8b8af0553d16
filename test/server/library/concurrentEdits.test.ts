// Two devices that edit one quiz, or add one starter topic, before either has synced.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { getResourceContent } from '@/domain/resources/content';
import { buildResourceSave } from '@/domain/resources/draft/draftSave';
import { toResourceDraft, type IResourceDraft } from '@/domain/resources/draft/resourceDraft';
import { buildStarterCopy } from '@/domain/starter/starterCopy';
import { loadStarterTopics } from '@/server/starter/starterFiles';
import { createTestQuestion, createTestQuiz } from '@/test/support/resourceDrafts';
import { setUpSyncServer } from '@/test/support/syncServer';

type TDraftEdit = (draft: IResourceDraft) => unknown;

function runBuilder({ store }, buildChanges, input) {
    return store.buildAndSaveChanges(() =>
        buildChanges(input, { records: store, now: new Date(), createId: randomUUID }),
    );
}

function readQuiz({ store }) {
    return getResourceContent(store.listRecords('resources')[0], store);
}

function saveEdit(device, editDraft: TDraftEdit, original = readQuiz(device)) {
    const draft = toResourceDraft(original);
    editDraft(draft);
    return runBuilder(device, buildResourceSave, { disorderId: original.resource.disorderId, original, draft });
}

async function syncDevices(firstDevice, secondDevice) {
    await firstDevice.sync();
    await secondDevice.sync();
    await firstDevice.sync();
}

function appendQuestion(prompt: string): TDraftEdit {
    return ({ questions }) => questions.push(createTestQuestion(prompt));
}

function rewordQuestion(index: number, prompt: string): TDraftEdit {
    return ({ questions }) => (questions[index].prompt.original = prompt);
}

const reverseQuestions: TDraftEdit = ({ questions }) => questions.reverse();
const removeFirstQuestion: TDraftEdit = ({ questions }) => questions.shift();

describe('two devices', () => {
    const { openDevices } = setUpSyncServer();

    async function openDevicesWithQuiz() {
        const devices = await openDevices();
        await devices[0].createRecord('disorders');
        const [disorder] = devices[0].store.listRecords('disorders');
        await runBuilder(devices[0], buildResourceSave, {
            disorderId: disorder.id,
            original: null,
            draft: createTestQuiz(['A', 'B', 'C']),
        });
        await syncDevices(...devices);
        return devices;
    }

    const mergeCases: [description: string, firstEdit: TDraftEdit, secondEdit: TDraftEdit, expectedPrompts: RegExp][] =
        [
            ['reword different questions', rewordQuestion(0, 'X'), rewordQuestion(2, 'Y'), /^XBY$/],
            ['each add a question', appendQuestion('X'), appendQuestion('Y'), /^ABC(XY|YX)$/],
            ['reorder and reword', reverseQuestions, rewordQuestion(0, 'X'), /^CBX$/],
            ['reorder and remove', reverseQuestions, removeFirstQuestion, /^CB$/],
            ['remove and add', removeFirstQuestion, appendQuestion('X'), /^BCX$/],
        ];
    for (const [description, firstEdit, secondEdit, expectedPrompts] of mergeCases) {
        it(`that ${description} keep both edits, with no conflict`, async () => {
            const devices = await openDevicesWithQuiz();

            await saveEdit(devices[0], firstEdit);
            await saveEdit(devices[1], secondEdit);
            await syncDevices(...devices);

            for (const device of devices) {
                const { questions, isComplete } = readQuiz(device);
                assert.match(questions.map(({ prompt }) => prompt).join(''), expectedPrompts);
                assert.equal(isComplete, true);
                assert.deepEqual(device.store.listRecords('conflicts'), []);
            }
        });
    }

    it('keep the edits that synced while an editor was open', async () => {
        const [firstDevice, secondDevice] = await openDevicesWithQuiz();
        const openedContent = readQuiz(secondDevice);
        await saveEdit(firstDevice, rewordQuestion(0, 'X'));
        await saveEdit(firstDevice, appendQuestion('Y'));
        await syncDevices(firstDevice, secondDevice);

        await saveEdit(secondDevice, appendQuestion('Z'), openedContent);
        await syncDevices(firstDevice, secondDevice);

        const { resource, questions } = readQuiz(firstDevice);
        assert.deepEqual(questions.map(({ prompt }) => prompt).sort(), ['B', 'C', 'X', 'Y', 'Z']);
        assert.deepEqual(new Set(resource.itemIds), new Set(questions.map(({ id }) => id)));
    });

    it('that add the whole starter library in different languages get one copy', async () => {
        const [firstDevice, secondDevice] = await openDevices();
        const topics = loadStarterTopics();

        await runBuilder(firstDevice, buildStarterCopy, { topics, language: 'en' });
        await runBuilder(secondDevice, buildStarterCopy, { topics, language: 'es' });
        await syncDevices(firstDevice, secondDevice);

        assert.deepEqual(
            secondDevice.store.listRecords('disorders').map(({ language }) => language),
            Array(20).fill('en'),
        );
        assert.deepEqual(secondDevice.store.listRecords('conflicts'), []);
        assert.equal(secondDevice.store.getQueuedEditCount(), 0);
        assert.deepEqual(secondDevice.getSnapshot(), firstDevice.getSnapshot());
    });
});
