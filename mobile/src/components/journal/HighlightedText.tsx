import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { formatPassageRef } from '@streamside/domain/scripture/passage';
import { splitByMatches } from '@streamside/domain/search/excerpt';
import { isPassageMatch } from '@streamside/domain/search/passageMatch';
import type { SearchQuery } from '@streamside/domain/search/searchQuery';

import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useLocale } from '@/hooks/core/useLocale';

function Highlight({ text }: { text: string }): ReactElement {
  return (
    <Text testID="search-match" style={useStyles().match}>
      {text}
    </Text>
  );
}

/** Goes inside an `AppText`. */
export function HighlightedText(props: { text: string; query: SearchQuery | null }): ReactElement {
  const { text, query } = props;
  if (!query) return <>{text}</>;
  return (
    <>
      {splitByMatches(text, query).map((segment, index) =>
        segment.isMatch ? <Highlight key={index} text={segment.text} /> : segment.text,
      )}
    </>
  );
}

/** Goes inside an `AppText`. It is highlighted whole, since the query may be in another language. */
export function HighlightedPassage(props: {
  passageRef: string;
  query: SearchQuery | null;
}): ReactElement {
  const { passageRef, query } = props;
  const label = formatPassageRef(passageRef, useLocale());
  return query && isPassageMatch(passageRef, query) ? <Highlight text={label} /> : <>{label}</>;
}

const useStyles = createThemedStyles(({ tints }) => ({
  match: {
    color: tints.thanks.foreground,
    backgroundColor: tints.thanks.background,
  },
}));
