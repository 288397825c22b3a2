export interface Claim {
  /** Ask the instance that holds the device's data to let go. */
  takeOver: boolean;
  /** Runs before this instance lets go in its turn. */
  beforeLettingGo(): Promise<void>;
}

/** Whether this instance may open the device's data. A phone runs only one. */
export async function claimDevice(_claim: Claim): Promise<boolean> {
  return true;
}
