export { createFakeDependencies, type FakeDependencies } from './dependencies';
export { createFakeDevice, type FakeDevice } from './device';
