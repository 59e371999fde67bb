import { runHermesEntry } from './run-hermes-entry';
import { runParityWorkload } from './run-parity-workload';

runHermesEntry(runParityWorkload);
