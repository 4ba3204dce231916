import { useIsFetching } from '@tanstack/react-query';
import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { Loaded } from '../../components/Loaded';

type Screens = typeof import('../laterScreens');

const FIRST_SCREEN_SETTLES_MS = 150;
/** These wait for `LoadLaterScreens`, since running the code at once would hold up the first screen's own paint. */
const PARTS_OF_FIRST_SCREEN: (keyof Screens)[] = ['Sparkline'];

const useScreens = create<{ data: Screens | undefined; error: Error | null }>(() => ({ data: undefined, error: null }));

function load(): void {
  if (useScreens.getState().data) return;
  import('../laterScreens').then(
    data => useScreens.setState({ data, error: null }),
    (error: Error) => useScreens.setState({ error }),
  );
}

/**
 * A screen whose code is loaded after the first screen is up. Unlike `React.lazy`, it shows without
 * a pause once the code is there, and a failed download can be tried again.
 */
export function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  return function LaterScreen(props: object): ReactElement {
    useEffect(() => {
      if (!PARTS_OF_FIRST_SCREEN.includes(name)) load();
    }, []);
    return (
      <Loaded from={{ ...useScreens(), refetch: load }} failureTitle="Could not load this screen">
        {screens => createElement(screens[name] as ComponentType<object>, props)}
      </Loaded>
    );
  } as Screens[Name];
}

/** Loads the later screens as soon as the first has its records, so that a browser can then go offline. */
export function LoadLaterScreens(): null {
  const reading = useIsFetching() > 0;
  useEffect(() => {
    const timer = reading ? undefined : setTimeout(load, FIRST_SCREEN_SETTLES_MS);
    return () => clearTimeout(timer);
  }, [reading]);
  return null;
}
