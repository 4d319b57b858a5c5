export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalAlert {
  /** An alert replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a press opens. */
  url: string;
  /** The name under which Android's settings list these alerts. */
  channelName: string;
}

export interface LocalAlerts {
  /** Android never reports 'undetermined': it answers 'denied' before the first request. */
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  showAlert(alert: LocalAlert): Promise<void>;
  clearAlerts(): Promise<void>;
  /**
   * Calls `listener` with the URL of each pressed alert, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  onPress(listener: (url: string) => void): () => void;
}
