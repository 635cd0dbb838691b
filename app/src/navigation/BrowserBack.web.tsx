import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

const INSIDE = 'inside';

/**
 * Makes the browser's Back act as a phone's does. Screens have no addresses, so one spare
 * history entry is kept to be spent for as long as there is somewhere to go back to.
 */
export function BrowserBack(): null {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    if (!navigation) return;
    const keepSpare = (): void => {
      if (navigation.canGoBack() && history.state !== INSIDE)
        history.pushState(INSIDE, '');
    };
    const goBack = (): void => {
      // Following a sign-in link is no step back.
      if (location.hash || history.state === INSIDE) return;
      keepSpare();
      if (document.querySelector('[aria-modal=true]')) {
        document.dispatchEvent(new KeyboardEvent('keyup', {key: 'Escape'}));
      } else if (
        navigation.canGoBack() &&
        !document.querySelector('[aria-label=Back][aria-disabled=true]')
      ) {
        navigation.goBack();
      }
    };
    const stop = navigation.addListener('state', keepSpare);
    window.addEventListener('popstate', goBack);
    return () => {
      stop();
      window.removeEventListener('popstate', goBack);
    };
  }, [navigation]);
  return null;
}
