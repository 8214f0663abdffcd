import { defineInterruptionTests } from './interruptionSuite';

defineInterruptionTests('processDeath');
