import { type ReactNode, useEffect } from 'react';
import { DOUBLE_TAP } from '../../../constants/doubleTap';

function coverTappedSpot({
  target,
  detail,
  clientX,
  clientY,
}: MouseEvent): void {
  const isByPointer = detail > 0 && target instanceof Element;
  // Text is left alone, so that a double click still selects a word.
  if (!isByPointer || getComputedStyle(target).cursor !== 'pointer') return;
  const { ms, radius } = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement('div'));
  cover.style.cssText = `position:fixed;z-index:99999;touch-action:manipulation;left:${clientX - radius}px;top:${clientY - radius}px;padding:${radius}px`;
  // The focus stays where the first tap put it.
  cover.onmousedown = event => event.preventDefault();
  cover.animate(null, ms).onfinish = () => cover.remove();
}

/** Keeps the second tap of a double tap from whatever the first one brought up. */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  useEffect(() => {
    document.addEventListener('click', coverTappedSpot, true);
    return () => document.removeEventListener('click', coverTappedSpot, true);
  }, []);
  return children;
}
