import { type RefObject, useEffect, useRef } from 'react';

interface OpenModal {
  close: RefObject<(() => void) | undefined>;
  historyIndex: number;
}

const openModals: OpenModal[] = [];
let isReturning = false;

/** Always 0 in a browser without the Navigation API, where Back is left alone. */
function historyIndex(): number {
  const { navigation } = window as {
    navigation?: { currentEntry?: { index: number } };
  };
  return navigation?.currentEntry?.index ?? 0;
}

// The navigator hears of neither the step back nor the step that undoes it.
function closeTopModal(event: PopStateEvent): void {
  const top = openModals.at(-1);
  const stepsBack = top ? top.historyIndex - historyIndex() : 0;
  if (isReturning) {
    isReturning = false;
    event.stopImmediatePropagation();
  } else if (stepsBack > 0) {
    isReturning = true;
    event.stopImmediatePropagation();
    history.go(stepsBack);
    top?.close.current?.();
  } else if (top) {
    // A screen that refuses Back steps forward again, under the sheet that asks why.
    top.historyIndex = historyIndex();
  }
}

window.addEventListener('popstate', closeTopModal, { capture: true });

/** While `close` is given, the browser's Back calls it and leaves the screen as it is. */
export function useBrowserBack(close: (() => void) | undefined): void {
  const latest = useRef(close);
  useEffect(() => {
    latest.current = close;
  });
  const isOpen = close !== undefined;
  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = { close: latest, historyIndex: historyIndex() };
    openModals.push(modal);
    return () => void openModals.splice(openModals.indexOf(modal), 1);
  }, [isOpen]);
}
