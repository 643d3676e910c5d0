import type { Catalogue } from '../catalogue';

export const record: Catalogue['record'] = {};
