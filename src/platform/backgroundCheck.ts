/** One periodic task that the system runs, when it allows, while the app is closed. */
export interface BackgroundCheck {
  /** Call from the entry module: the system runs `check` without mounting any component. */
  define(check: () => Promise<void>): void;
  schedule(): Promise<void>;
  cancel(): Promise<void>;
}
