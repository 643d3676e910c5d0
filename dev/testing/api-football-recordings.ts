import { readdirSync, readFileSync } from 'node:fs';
import { sharedData } from './shared-data.ts';

/** A recorded reply, byte for byte, by a name such as `standings/cup-empty`. */
export function recording(name: string): { body: Buffer } {
  return { body: readFileSync(sharedData('api-football', `${name}.json`)) };
}

export function recordedRows<Row>(name: string): Row[] {
  return JSON.parse(new TextDecoder().decode(recording(name).body)).response;
}

export function recordingsIn(folder: string): string[] {
  return readdirSync(sharedData('api-football', folder))
    .sort()
    .map((file) => `${folder}/${file.replace('.json', '')}`);
}
