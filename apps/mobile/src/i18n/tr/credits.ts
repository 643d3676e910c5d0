import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {};
