import { afterEach } from 'vitest';

import { runCleanupTasks } from './cleanup';

afterEach(runCleanupTasks);
