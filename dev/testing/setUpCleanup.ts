import {runCleanupTasks} from './cleanupTasks';

afterEach(runCleanupTasks);
