const config = require('./jest.config');

module.exports = {
  ...config,
  projects: config.projects.map((project) => ({
    ...project,
    testMatch: [...project.testMatch, '!**/test/acceptance/**'],
  })),
};
