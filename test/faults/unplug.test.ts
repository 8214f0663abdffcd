import { defineInterruptionTests } from './interruptionSuite';

defineInterruptionTests('unplug');
