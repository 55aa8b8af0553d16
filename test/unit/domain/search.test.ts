import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createSearchMatcher, normalizeSearchText } from '@/domain/search';

function isMatch(query, text) {
    return createSearchMatcher(query)(normalizeSearchText(text));
}

describe('createSearchMatcher', () => {
    for (const query of ['nunez', 'darcy', 'D’ARCY', 'núñez maría', 'Nunez, Maria', '']) {
        it(`finds María D'Arcy-Núñez by "${query}"`, () => assert.equal(isMatch(query, "María D'Arcy-Núñez"), true));
    }

    it('folds letters that have no decomposition', () => assert.equal(isMatch('lukasz soren', 'Łukasz Søren'), true));
    it('matches other scripts', () => assert.equal(isMatch('司', '相如 司马'), true));
    it('requires every word', () => assert.equal(isMatch('maria costa', "María D'Arcy-Núñez"), false));
});
