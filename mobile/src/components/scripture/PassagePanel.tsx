import type { ReactElement } from 'react';

import type { Locale } from '@streamside/domain/fields';
import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { useLocale } from '@/hooks/core/useLocale';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface PassagePanelProps {
  passageRef: string;
  /** The translation that the author read. */
  passageLocale: Locale;
}

/** A passage's reference, which expands to its text. */
export function PassagePanel({ passageRef }: PassagePanelProps): ReactElement {
  return (
    <Card>
      <AppText variant="label">{formatPassageRef(passageRef, useLocale())}</AppText>
    </Card>
  );
}
