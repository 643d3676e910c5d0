import type { Catalogue } from '../catalogue';

export const plans: Catalogue['plans'] = {};
