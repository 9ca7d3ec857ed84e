import { createBuildOptions } from './build-options';

it('turns downloads off with REFERENCE_DATA_DIR', () => {
  expect(createBuildOptions({ REFERENCE_DATA_DIR: 'data' }).download).toBeNull();
});

it.each([
  [{}, {}, false],
  [{}, { release: true }, true],
  [{ EAS_BUILD_PROFILE: 'development' }, {}, false],
  [{ EAS_BUILD_PROFILE: 'preview' }, {}, true],
  [{ EAS_BUILD_PROFILE: 'production' }, {}, true],
])('with environment %j and flags %j, isRelease is %s', (environment, flags, isRelease) => {
  expect(createBuildOptions(environment, flags).isRelease).toBe(isRelease);
});
