export interface SystemInfo {
  /** Returns the wall-clock time in milliseconds since the Unix epoch. */
  getTime(): number;
  uses24HourClock(): boolean;
  createUuid(): string;
  /** Returns `false` without an internet connection. Only map tiles need one. */
  isOnline(): Promise<boolean>;
}
