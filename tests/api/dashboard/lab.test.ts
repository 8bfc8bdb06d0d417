import { labBench } from './labBench';
import { describeDashboard } from './suites';

describeDashboard('the lab’s dashboard', async () => labBench());
