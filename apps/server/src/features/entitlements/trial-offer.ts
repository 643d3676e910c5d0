import * as v from 'valibot';
import { type Setting, setting } from '../../db/settings.ts';

/** Whether Plans offers the trial. It is off until the operator switches it on. */
export const trialOffer: Setting<boolean> = setting('trialOffer', v.boolean());
