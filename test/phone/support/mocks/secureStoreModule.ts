// expo-secure-store's native module in memory. The library's own JavaScript, with its key and value checks, runs on it.

export const secureStoreValues = new Map();

export const secureStoreModule = {
    async getValueWithKeyAsync(key) {
        return secureStoreValues.get(key) ?? null;
    },
    async setValueWithKeyAsync(value, key) {
        secureStoreValues.set(key, value);
    },
    async deleteValueWithKeyAsync(key) {
        secureStoreValues.delete(key);
    },
};
