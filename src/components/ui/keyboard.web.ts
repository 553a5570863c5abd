/** What a browser does for pages and its own controls, and react-native-web leaves undone. */
import './focusRing.css';
import { useNavigation } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';

const CHOICES = '[role=checkbox], [role=radio], [role=switch], [role=tab]';
const GROUPS = '[role=group], [role=radiogroup], [role=tablist], [role=dialog]';
const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Space picks a choice, and the arrows move among those of its group. */
function workChoices(event: KeyboardEvent): void {
  const choice = event.target as HTMLElement;
  if (event.altKey || event.metaKey || !choice.matches(CHOICES)) return;
  const group = choice.closest(GROUPS);
  if (event.key === ' ') {
    event.preventDefault();
    if (!event.repeat) choice.click();
  } else if (group && event.key in ARROW_STEPS) {
    event.preventDefault();
    const all = [...group.querySelectorAll<HTMLElement>(CHOICES)];
    all.at((all.indexOf(choice) + ARROW_STEPS[event.key]) % all.length)!.focus();
  }
}

/** What has had the focus and is still in the page, the latest first. */
let trail: HTMLElement[] = [];

document.addEventListener('keydown', workChoices);
document.addEventListener('focusin', ({ target }) => {
  trail = [target as HTMLElement, ...trail.filter((other) => other !== target && other.isConnected)];
});

function takesFocus(element: HTMLElement): boolean {
  element.focus({ preventScroll: true });
  return element === document.activeElement;
}

/** The focus goes to the button by which the screen was left, or else to its heading. */
function enter(screen: HTMLElement): void {
  const heading = screen.querySelector('h1')!;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  if (screen.contains(document.activeElement) || document.querySelector('[aria-modal]')) return;
  // Not to a text box, which would bring up a phone's keyboard.
  [...trail.filter((element) => screen.contains(element) && element.matches('button')), heading].some(
    takesFocus,
  );
}

/** For a screen's outermost view. On top, it names the page and takes the focus. Covered, it takes none. */
export function useScreenFocus(title: string): RefObject<HTMLElement | null> {
  const ref = useRef<HTMLElement>(null);
  const navigation = useNavigation();

  useEffect(() => {
    function namePage(): void {
      document.title = title === 'Crewlark' ? title : `${title} · Crewlark`;
    }
    if (navigation.isFocused()) namePage();
    return navigation.addListener('focus', namePage);
  }, [navigation, title]);

  useEffect(() => {
    const screen = ref.current!;
    function follow(): void {
      screen.inert = !navigation.isFocused();
      if (!screen.inert) enter(screen);
    }
    follow();
    const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return ref;
}

/**
 * For a sheet. `Modal` gives the focus back only if no field took it on opening, and if the button that opened
 * it is still there and never was busy.
 */
export function useFocusReturn(open = true): void {
  useEffect(() => {
    if (!open) return;
    return () => void setTimeout(() => document.activeElement === document.body && trail.some(takesFocus));
  }, [open]);
}
