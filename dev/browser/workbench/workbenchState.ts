const STORAGE_KEY = 'workbench';

interface WorkbenchState {
  /** Differs between tabs, because their devices have the same addresses. */
  networkName: string;
  deviceCount: number;
  /** True while the browser would block the sound that restored devices play at once. */
  needsClick: boolean;
}

function isAutoplayBlocked(): boolean {
  const element = new Audio();
  // A blocked call rejects and leaves the element paused, which is the result that this function reports.
  element.play().catch(() => undefined);
  return element.paused;
}

export function loadWorkbenchState(): WorkbenchState {
  const json = sessionStorage.getItem(STORAGE_KEY);
  if (json === null) return { networkName: crypto.randomUUID(), deviceCount: 2, needsClick: false };
  return { ...(JSON.parse(json) as WorkbenchState), needsClick: isAutoplayBlocked() };
}

export function saveWorkbenchState(state: WorkbenchState): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
