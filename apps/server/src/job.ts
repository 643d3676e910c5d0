/** Work that the worker repeats. It must be safe to run again, and to be cut off at any point. */
export interface Job {
  name: string;
  everySeconds: number;
  run(): Promise<void>;
}
