// Jest uses this in place of the native module. A test gives `create` and `get` their answers.
module.exports = { isSupported: () => true, create: async () => null, get: async () => null };
