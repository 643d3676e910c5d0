import type { Catalogue } from '../catalogue';

export const leagues: Catalogue['leagues'] = {};
