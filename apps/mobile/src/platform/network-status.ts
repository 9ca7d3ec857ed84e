export interface NetworkStatus {
  /** Returns `true` while the state is unknown, so that a request is attempted. */
  isOnline: () => boolean;
  /** Returns the function that removes `listener`. */
  subscribe: (listener: () => void) => () => void;
}
