import { MIN_SIDE_BY_SIDE_WIDTH, PHONE_SIZE } from '@/dev/controls/dev-frame';

const MAX_TAP_TRAVEL_PX = 10;

/** The safe-area frame is the size of <html>, so beside the controls it gets the phone's size. */
const DOCUMENT_STYLE = `<style>
  [data-testid='app'] { user-select: none; scrollbar-width: none }
  [data-testid='app'] * { scrollbar-width: inherit }
  @media (min-width: ${MIN_SIDE_BY_SIDE_WIDTH}px) {
    html { max-width: ${PHONE_SIZE.width}px; max-height: ${PHONE_SIZE.height}px }
    #root { position: fixed; inset: 0 }
  }
</style>`;

/** A mouse drag ends in a click, but a finger's swipe does not end in a tap. */
function cancelClicksAfterDrags(): void {
  let pressEvent: PointerEvent | undefined;

  function cancelClick(event: MouseEvent): void {
    // `detail` is 0 for a click made with the keyboard.
    if (!pressEvent || event.detail === 0) return;
    const travelPx = Math.hypot(event.x - pressEvent.x, event.y - pressEvent.y);
    if (travelPx > MAX_TAP_TRAVEL_PX) event.stopPropagation();
  }

  window.addEventListener('pointerdown', (event) => (pressEvent = event), { capture: true });
  window.addEventListener('click', cancelClick, { capture: true });
}

/** Makes the page behave like a phone's screen. */
export function configureDocument(): void {
  document.head.insertAdjacentHTML('beforeend', DOCUMENT_STYLE);
  cancelClicksAfterDrags();
}
