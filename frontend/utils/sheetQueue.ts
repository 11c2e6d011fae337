import { Store } from './store';

/** iOS dismisses a modal's view controller shortly after React has hidden it. */
const DISMISSAL_DELAY_MS = 100;
/** The next sheet opens after this even if `confirmHidden` is never called. */
const HIDE_TIMEOUT_MS = 1500;

/**
 * Shows one sheet at a time, because iOS does not present a modal over another. Its state is the id
 * of the visible sheet: the earliest urgent request, or else the earliest request.
 */
export class SheetQueue extends Store<string | undefined> {
  private requests: { id: string; isUrgent: boolean }[] = [];
  private hiding?: { id: string; timer: ReturnType<typeof setTimeout> };

  constructor() {
    super(undefined);
  }

  /** Asks to show a sheet. Returns a function that withdraws the request. */
  request(id: string, isUrgent: boolean) {
    this.requests.push({ id, isUrgent });
    this.updateVisibleSheet();
    return () => {
      this.requests = this.requests.filter((request) => request.id !== id);
      this.updateVisibleSheet();
    };
  }

  /** Reports that a sheet has left the screen, so that the next one may open. */
  confirmHidden(id: string) {
    if (this.hiding?.id === id) this.waitForHiding(id, DISMISSAL_DELAY_MS);
  }

  private updateVisibleSheet() {
    const visibleId = this.getState();
    const nextId = (this.requests.find(({ isUrgent }) => isUrgent) ?? this.requests[0])?.id;
    if (this.hiding || nextId === visibleId) return;
    if (visibleId === undefined) return this.setState(nextId);
    this.waitForHiding(visibleId, HIDE_TIMEOUT_MS);
    this.setState(undefined);
  }

  private waitForHiding(id: string, delayMs: number) {
    clearTimeout(this.hiding?.timer);
    const timer = setTimeout(() => {
      this.hiding = undefined;
      this.updateVisibleSheet();
    }, delayMs);
    this.hiding = { id, timer };
  }
}
