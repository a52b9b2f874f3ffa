import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * A value kept on the device for reopening an exam. The server or the queue has all that matters
 * in it, so a device with no room carries on without.
 */
export const noteAt = (key) => ({
  read: () =>
    AsyncStorage.getItem(key)
      .then(JSON.parse)
      .catch(() => null),
  write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => false),
  remove: () => AsyncStorage.removeItem(key).catch(() => false),
});
