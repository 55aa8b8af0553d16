// Secure storage in memory, for tests that run under Node.

export function createMemorySecureStorage() {
    const values = new Map<string, string>();
    return {
        values,
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => void values.set(key, value),
        removeItem: async (key) => void values.delete(key),
    };
}
