import type { Catalogue } from '../catalogue';

export const info: Catalogue['info'] = {};
