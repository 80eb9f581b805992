import type { Direction, GuideProps } from "@mantel/mobile/src/platform/remote-types";
import type { ReactNode } from "react";
import { View } from "react-native";
import { findNeighbor } from "./focus-geometry";

const FOCUSABLE_SELECTOR = "[tabindex='0'], input, textarea";
const SCROLL_MARGIN = 72;
const TRAP_PROPS = {
  up: "trapFocusUp",
  down: "trapFocusDown",
  left: "trapFocusLeft",
  right: "trapFocusRight",
} as const;

const guides = new WeakMap<object, GuideProps>();

export function BrowserFocusGuide(props: GuideProps): ReactNode {
  return (
    <View ref={(view) => void (view && guides.set(view, props))} style={props.style}>
      {props.children}
    </View>
  );
}

function listAncestors(element: HTMLElement): HTMLElement[] {
  return element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];
}

const isScrollView = (element: Element): boolean => /auto|scroll/.test(getComputedStyle(element).overflow);

/** From outside, a guide with destinations is one target of its own size. */
function listCandidates(container: Element, origin: HTMLElement): HTMLElement[] {
  const isEnteredGuide = (element: Element): boolean =>
    Boolean(guides.get(element)?.destinations?.length) && !element.contains(origin);
  const controls = [...container.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)]
    .filter(
      (element) => element !== origin && !element.closest("[aria-hidden='true'], [aria-disabled='true']"),
    )
    .filter((element) => element.checkVisibility({ visibilityProperty: true }));
  return [...new Set(controls.map((element) => listAncestors(element).find(isEnteredGuide) ?? element))];
}

function calculateScrollOffset(start: number, end: number, viewStart: number, viewEnd: number): number {
  const margin = Math.min(SCROLL_MARGIN, Math.max(0, (viewEnd - viewStart - (end - start)) / 2));
  return Math.min(start - margin - viewStart, Math.max(0, end + margin - viewEnd));
}

let requestedElement: HTMLElement | null = null;

/** An entering animation hides its view at first, and a browser can't focus a hidden element. */
export function requestFocus(element: HTMLElement): void {
  requestedElement = element;
  if (element.checkVisibility({ visibilityProperty: true })) return focusElement(element);
  requestAnimationFrame(() => element === requestedElement && element.isConnected && requestFocus(element));
}

/** Scrolls only scroll views, where `scrollIntoView` would also move views that merely clip. */
function focusElement(element: HTMLElement): void {
  element.focus({ preventScroll: true });
  for (const scrollView of listAncestors(element).filter(isScrollView)) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const view = scrollView.getBoundingClientRect();
    const isOnFirstPage = bottom + scrollView.scrollTop + SCROLL_MARGIN / 2 <= view.bottom;
    scrollView.scrollLeft += calculateScrollOffset(left, right, view.left, view.right);
    scrollView.scrollTop += isOnFirstPage
      ? -scrollView.scrollTop
      : calculateScrollOffset(top, bottom, view.top, view.bottom);
  }
}

/** Searches the enclosing scroll views from the inside out, as far as the first guide that traps `direction`. */
export function moveFocus(direction: Direction): void {
  const origin = document.activeElement;
  if (!(origin instanceof HTMLElement)) return;
  if (origin === document.body) {
    const [firstControl] = listCandidates(document.body, origin);
    return firstControl?.focus();
  }
  for (const container of listAncestors(origin)) {
    const isTrap = guides.get(container)?.[TRAP_PROPS[direction]];
    if (!isTrap && !isScrollView(container) && container !== document.body) continue;
    const neighbor = findNeighbor(origin, listCandidates(container, origin), direction);
    const destination: unknown = neighbor && (guides.get(neighbor)?.destinations?.[0] ?? neighbor);
    if (destination instanceof HTMLElement) return focusElement(destination);
    if (isTrap) return;
  }
}
