// Replaces CSS files, which only Metro compiles. Class names therefore have no effect in these tests.

export {};
