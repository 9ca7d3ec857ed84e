const config = require('./jest.config');

module.exports = {
  ...config,
  verbose: true,
  projects: config.projects
    .filter((project) => project.displayName !== 'node')
    .map((project) => ({ ...project, testMatch: ['**/test/acceptance/*.test.tsx'] })),
};
