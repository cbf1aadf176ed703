// Must be first: expo-router reads the URL when it is imported.
import './scenarioParameter';

import { registerApp } from '../src/bootstrap/registerApp';
import { createPreviewDependencies } from './createPreviewDependencies';

registerApp(createPreviewDependencies);
