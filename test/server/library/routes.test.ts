// The reference and starter endpoints.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, it } from 'node:test';

import { LANGUAGES } from '@/domain/languages';
import { toVideoResource } from '@/domain/starter/starterResources';
import { getStarterVideoPath } from '@/server/starter/starterFiles';
import { startTestServer, type TTestServer } from '@/test/support/server';

describe('library routes', () => {
    let server: TTestServer;
    let request;

    before(async () => {
        server = await startTestServer();
        ({ request } = await server.signIn());
    });
    after(() => server.close());

    for (const typedCode of ['F41.1', 'f411', '%20f41.1']) {
        it(`returns the title and summary of ${typedCode}`, async () => {
            const { summary, ...otherFields } = (await request('GET', `/reference?code=${typedCode}`)).body;

            assert.deepEqual(otherFields, { code: 'F41.1', title: 'Generalized anxiety disorder' });
            assert.match(summary, /worry/i);
        });
    }

    for (const unknownCode of ['F41', 'F41.11', 'constructor']) {
        it(`answers 404 for ${unknownCode}, which matches no code exactly`, async () => {
            const { status, body } = await request('GET', `/reference?code=${unknownCode}`);

            assert.deepEqual([status, body.error.code], [404, 'not_found']);
        });
    }

    it('refuses a missing, repeated or overlong parameter', async () => {
        for (const path of [
            '/reference',
            '/reference?code=I10&code=F41.1',
            `/reference/suggestions?name=${'a'.repeat(81)}`,
        ]) {
            assert.equal((await request('GET', path)).status, 400, path);
        }
    });

    it('suggests codes for a name', async () => {
        const { body } = await request('GET', '/reference/suggestions?name=generalized%20anxiety');

        assert.deepEqual(body.suggestions[0], { code: 'F41.1', title: 'Generalized anxiety disorder' });
    });

    it('lists the starter topics in both languages', async () => {
        const { topics } = (await request('GET', '/starter')).body;

        const { code, disorder, resourceCount } = topics.find(({ slug }) => slug === 'asthma');
        assert.equal(topics.length, 20);
        assert.deepEqual([code, disorder.en.name, disorder.es.name, resourceCount], ['J45.909', 'Asthma', 'Asma', 4]);
    });

    it('answers 404 for an unknown topic', async () => {
        assert.equal((await request('GET', '/starter/unknown')).status, 404);
    });

    it('refuses to copy an unknown video', async () => {
        assert.equal((await request('POST', '/starter/videos', { videoSlugs: ['unknown'] })).status, 400);
    });

    it("serves a copied video at the address that the topic's copy has", async () => {
        const [video] = (await request('GET', '/starter/asthma')).body.videos;

        await request('POST', '/starter/videos', { videoSlugs: [video.slug] });

        for (const language of LANGUAGES) {
            const { body } = await request('GET', toVideoResource(video).text[language].mediaUrl);
            assert.ok(body.equals(readFileSync(getStarterVideoPath(video.slug, language))), language);
        }
    });

    it('keeps one file for each language when a video is copied twice at once', async () => {
        const device = await server.signIn();
        const copyVideo = () => device.request('POST', '/starter/videos', { videoSlugs: ['worry-cycle'] });

        const responses = await Promise.all([copyVideo(), copyVideo()]);

        assert.deepEqual(
            responses.map(({ status }) => status),
            [204, 204],
        );
        assert.equal((await server.context.mediaStore.listMediaIds(device.ownerId)).length, 2);
    });
});
