import type { Catalogue } from '../catalogue';

export const tracking: Catalogue['tracking'] = {};
