// Importing a sound gives its path, which FakeSpeaker decodes.
module.exports = {
  process: (_contents, path) => ({
    code: `module.exports = ${JSON.stringify(path)};`,
  }),
};
