import { useMemo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { splitLinks } from '../../../utils/messageLinks';
import { AppText, type AppTextProps } from '../common/AppText';
import { linkProps } from './linkProps';

interface MessageTextProps extends Pick<AppTextProps, 'color' | 'style'> {
  text: string;
  sender: string;
}

const UNDERLINED = { textDecorationLine: 'underline' } as const;

/** Can be copied, and its addresses and phone numbers can be tapped. */
export function MessageText({
  text,
  sender,
  ...look
}: MessageTextProps): ReactElement {
  const pieces = useMemo(() => splitLinks(text), [text]);
  return (
    <AppText selectable accessibilityLabel={`${sender}: ${text}`} {...look}>
      {pieces.map(({ text: words, href }, index) =>
        href ? (
          <Text key={index} style={UNDERLINED} {...linkProps(href, words)}>
            {words}
          </Text>
        ) : (
          words
        )
      )}
    </AppText>
  );
}
