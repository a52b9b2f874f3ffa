// Loaded by Node itself, since Jest would pick the package's React Native build.
module.exports = process.getBuiltinModule("module").createRequire(__filename)("socket.io-client");
