import { runMain } from '../../benchmarks/hermes/runMain';
import { runScenarios } from './scenarios';

runMain(runScenarios);
