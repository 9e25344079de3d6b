import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PASSAGES_PER_DAY } from '@streamside/domain/schedules/parseReadingSchedule';

import { formatPassageRefs } from '@/i18n/scheduleText';

import { PassageSelector } from '../scripture/PassageSelector';
import { AppText, Caption } from '../ui/AppText';
import { FieldMessage } from '../ui/FieldMessage';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface PassageListFieldProps {
  passageRefs: string[];
  errorMessage?: string;
  onChange(passageRefs: string[]): void;
}

/** The passages of one day, each of which can be changed or removed. */
export function PassageListField({
  passageRefs,
  errorMessage,
  onChange,
}: PassageListFieldProps): ReactElement {
  const { t } = useTranslation();
  const [selector, setSelector] = useState({ index: 0, isOpen: false });

  function handleSelect(passageRef: string): void {
    const nextRefs = [...passageRefs];
    nextRefs[selector.index] = passageRef;
    onChange([...new Set(nextRefs)]);
  }

  return (
    <View>
      <AppText variant="secondary" weight="semibold">
        {t('schedules.day.passages')}
      </AppText>
      {passageRefs.map((passageRef, index) => (
        <ListRow
          key={passageRef}
          icon="book-outline"
          title={formatPassageRefs([passageRef])}
          onPress={() => setSelector({ index, isOpen: true })}
          controls={
            <IconButton
              icon="close"
              size={20}
              color="textSecondary"
              label={t('schedules.day.removePassage', {
                reference: formatPassageRefs([passageRef]),
              })}
              onPress={() => onChange(passageRefs.filter((otherRef) => otherRef !== passageRef))}
            />
          }
        />
      ))}
      {passageRefs.length < MAX_PASSAGES_PER_DAY ? (
        <ListRow
          icon="add-circle-outline"
          title={t('schedules.day.addPassage')}
          onPress={() => setSelector({ index: passageRefs.length, isOpen: true })}
        />
      ) : (
        <Caption>{t('schedules.day.passageLimit', { count: MAX_PASSAGES_PER_DAY })}</Caption>
      )}
      <FieldMessage errorMessage={errorMessage} />
      <PassageSelector
        isOpen={selector.isOpen}
        passageRef={passageRefs[selector.index] ?? null}
        onSelect={handleSelect}
        onClose={() => setSelector({ ...selector, isOpen: false })}
      />
    </View>
  );
}
