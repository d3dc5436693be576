// In-memory implementations of the storage services.

/** Implements the AsyncStorage interface over the Map `values`. */
export function createMemoryStorage(values = new Map()) {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** Implements the expo-secure-store interface over the Map `values`. */
export function createMemorySecureStore(values = new Map()) {
  const { getItem, setItem, removeItem } = createMemoryStorage(values);
  return { values, getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem };
}
