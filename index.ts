import { createDeviceDependencies } from './src/bootstrap/createDeviceDependencies';
import { registerApp } from './src/bootstrap/registerApp';

registerApp(createDeviceDependencies);
