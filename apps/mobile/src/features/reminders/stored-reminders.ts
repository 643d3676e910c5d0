import { Match } from '@fmp/contract/matches';
import { useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { deviceStorage } from '../../api/device-storage';

export const LEAD_MINUTES = [5, 15, 30, 60] as const;

const STORAGE_KEY = 'reminders';

/** A match has one at most, so its id is the notification's too. */
const StoredReminder = v.object({ match: Match, fireAt: v.number() });
export type StoredReminder = v.InferOutput<typeof StoredReminder>;

const State = v.object({
  leadMinutes: v.picklist(LEAD_MINUTES),
  reminders: v.array(StoredReminder),
});
type State = v.InferOutput<typeof State>;

const INITIAL: State = { leadMinutes: 15, reminders: [] };
const Stored = v.fallback(v.pipe(v.string(), v.parseJson(), State), INITIAL);

let state = INITIAL;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function adopt(next: State): void {
  state = next;
  for (const listener of listeners) listener();
}

function save(change: Partial<State>): Promise<void> {
  adopt({ ...state, ...change });
  return deviceStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

function allBut(matchId: string): StoredReminder[] {
  return state.reminders.filter(({ match }) => match.id !== matchId);
}

/** Reminders belong to the phone. The server never hears of them. */
export function useStoredReminders(): State {
  return useSyncExternalStore(subscribe, () => state);
}

export async function restoreReminders(): Promise<void> {
  adopt(v.parse(Stored, await deviceStorage.getItem(STORAGE_KEY)));
}

export function saveLeadMinutes(leadMinutes: State['leadMinutes']): Promise<void> {
  return save({ leadMinutes });
}

export function saveReminder(reminder: StoredReminder): Promise<void> {
  return save({ reminders: [...allBut(reminder.match.id), reminder] });
}

export function forgetReminder(matchId: string): Promise<void> {
  return save({ reminders: allBut(matchId) });
}
