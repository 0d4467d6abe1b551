const { fork } = require('node:child_process');

/** The API is ES modules and WebAssembly, which Jest cannot load, so it gets its own process. */
module.exports = async () => {
  const api = fork(require.resolve('./seeded-api.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.seededApi = api;
  process.env.SEEDED_API = await new Promise((resolve, reject) => {
    api.once('message', resolve).once('exit', () => reject(new Error('The API did not start.')));
  });
};
