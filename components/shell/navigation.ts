import { router, type Href } from 'expo-router';

function startFrom(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Shows the open site's Overview, with nothing behind it to go back to. */
export const goToSite = (): void => startFrom('/overview');

export const goToSiteList = (): void => startFrom('/');

/** A screen opened by a link has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : goToSite());
