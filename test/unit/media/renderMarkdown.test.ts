import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { renderMarkdown } from '@/domain/articles/renderMarkdown';

describe('renderMarkdown', () => {
    it('renders headings, emphasis and lists', () => {
        assert.equal(
            renderMarkdown('## Signs\n\n- A **dry** cough'),
            '<h2>Signs</h2>\n<ul>\n<li>A <strong>dry</strong> cough</li>\n</ul>\n',
        );
    });

    it('keeps a single line break', () => assert.equal(renderMarkdown('One\nTwo'), '<p>One<br>\nTwo</p>\n'));

    it('keeps raw HTML as text', () => {
        assert.equal(renderMarkdown('<b>Lee</b> <script>'), '<p>&lt;b&gt;Lee&lt;/b&gt; &lt;script&gt;</p>\n');
    });

    it('renders a link as its text and its URL', () => {
        assert.equal(
            renderMarkdown('[Our *guide*](https://clinic.example/a?b=1&c=2)'),
            '<p>Our <em>guide</em> <span class="link-url">(https://clinic.example/a?b=1&amp;c=2)</span></p>\n',
        );
    });

    it('renders an autolink once', () => {
        assert.equal(renderMarkdown('<https://clinic.example>'), '<p>https://clinic.example</p>\n');
    });

    it('renders an image from another host as its description', () => {
        assert.equal(
            renderMarkdown('![A "spacer"](https://clinic.example/a.png)'),
            '<p><em>A &quot;spacer&quot;</em></p>\n',
        );
    });

    it('embeds an image that names a figure', () => {
        const figures = [{ name: 'pulmón.svg', svg: '<svg fill="#fff"/>' }];
        assert.equal(
            renderMarkdown('![A "lung"](pulmón.svg)', figures),
            '<p><img src="data:image/svg+xml,%3Csvg%20fill%3D%22%23fff%22%2F%3E" alt="A &quot;lung&quot;"></p>\n',
        );
    });
});
