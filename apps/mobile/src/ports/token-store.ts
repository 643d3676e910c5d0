/** One secret string, kept across launches. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
