import { serve } from './guest';
import { fullReport } from './fullReport';

serve(fullReport);
