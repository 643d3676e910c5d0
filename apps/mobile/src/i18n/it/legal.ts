import type { Catalogue } from '../catalogue';

export const legal: Catalogue['legal'] = {};
