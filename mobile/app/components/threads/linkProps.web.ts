/** react-native-web draws a `Text` with these as an anchor. */
export function linkProps(href: string): object {
  const isPage = /^http/i.test(href);
  return {
    href,
    hrefAttrs: isPage && { target: '_blank', rel: 'noopener noreferrer' },
  };
}
