import { type RefObject, useEffect, useRef } from 'react';

interface OpenModal {
  close: RefObject<(() => void) | undefined>;
  historyIndex: number | undefined;
}

const openModals: OpenModal[] = [];
let isReturning = false;

function historyIndex(): number | undefined {
  const { navigation } = window as {
    navigation?: { currentEntry?: { index: number } };
  };
  return navigation?.currentEntry?.index;
}

function closeTopModal(event: PopStateEvent): void {
  const top = openModals.at(-1);
  // The navigator hears of neither the step away nor the step that undoes it.
  if (top || isReturning) event.stopImmediatePropagation();
  if (isReturning) {
    isReturning = false;
  } else if (top) {
    // A browser that doesn't number its history is taken to have gone back one.
    const steps = (top.historyIndex ?? 1) - (historyIndex() ?? 0);
    isReturning = steps !== 0;
    if (isReturning) history.go(steps);
    top.close.current?.();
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
