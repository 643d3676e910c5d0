import type { Catalogue } from '../catalogue';

export const widget: Catalogue['widget'] = {};
