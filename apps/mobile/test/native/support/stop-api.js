module.exports = () => globalThis.seededApi.disconnect();
