import { useLayoutEffect, type RefObject } from 'react';

const SIDES = ['top', 'right', 'bottom', 'left'] as const;

/**
 * Gives the app the insets of the drawn phone. A page cannot set `env(safe-area-inset-*)`, so
 * frame.module.css overrides it with these variables, which likewise count from the window's edges.
 */
export function useSafeArea(screen: RefObject<HTMLElement | null>, landscape: boolean): void {
  useLayoutEffect(() => {
    const publish = (): void => {
      if (!screen.current) return;
      const { top, right, bottom, left } = screen.current.getBoundingClientRect();
      const margins = { top, left, right: innerWidth - right, bottom: innerHeight - bottom };
      const style = getComputedStyle(screen.current);
      for (const side of SIDES) {
        const insetPx = parseFloat(style.getPropertyValue(`--inset-${side}`));
        document.body.style.setProperty(
          `--safe-area-${side}`,
          `${insetPx && Math.ceil(margins[side] + insetPx)}px`,
        );
      }
    };
    publish();
    addEventListener('resize', publish);
    return () => removeEventListener('resize', publish);
  }, [screen, landscape]);
}
