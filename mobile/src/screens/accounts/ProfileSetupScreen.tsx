import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AvatarPicker } from '@/components/photos/AvatarPicker';
import { ProfileFields } from '@/components/profiles/ProfileFields';
import { AppText, Caption } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { SPACING } from '@/constants/layout';
import { useDisplayMenus, useUpdateDeviceDisplay } from '@/hooks/accounts/useDisplayMenus';
import { useProfileSetup } from '@/hooks/accounts/useProfileSetup';
import type { ScreenProps } from '@/types/routes';

const AGREEMENTS = [
  { name: 'guidelines', labelKey: 'setup.acceptGuidelines', document: 'guidelines' },
  { name: 'faithRecords', labelKey: 'setup.consentToRecords', document: 'privacy' },
] as const;

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [agreementsOffset, setAgreementsOffset] = useState(0);

  function revealAgreements(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: agreementsOffset - SPACING.xl });
  }

  const { form, agreements, agreementError, setAgreement, submit, removeAccount } =
    useProfileSetup(revealAgreements);
  const { display, showTextSizeMenu } = useDisplayMenus(useUpdateDeviceDisplay());

  return (
    <FormScreen
      title={t('setup.title')}
      message={t('setup.message')}
      hasBackButton={false}
      scrollRef={scrollRef}
      errorMessage={agreementError ?? submit.errorMessage}
      submit={{ label: t('setup.submit'), isBusy: submit.isPending, onPress: submit.run }}
    >
      <AvatarPicker displayName={form.values.displayName} />
      <ProfileFields form={form} />
      <RowCard>
        <ListRow
          icon="text-outline"
          title={t('settings.textSize')}
          value={t(`settings.textSizes.${display.textSize}`)}
          hasChevron
          onPress={showTextSizeMenu}
        />
      </RowCard>
      <Card style={styles.personalSpace}>
        <IconTile icon="lock-closed" />
        <View style={styles.personalSpaceTexts}>
          <AppText variant="label">{t('setup.personalSpaceTitle')}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('setup.personalSpaceMessage')}
          </AppText>
        </View>
      </Card>
      <View
        onLayout={({ nativeEvent }) => setAgreementsOffset(nativeEvent.layout.y)}
        style={styles.agreements}
      >
        <Checkbox
          label={t('setup.confirmAge')}
          isChecked={agreements.minimumAge}
          onChange={(isAgreed) => setAgreement('minimumAge', isAgreed)}
        />
        {AGREEMENTS.map(({ name, labelKey, document }) => (
          <View key={name} style={styles.row}>
            <Checkbox
              label={t(labelKey)}
              isChecked={agreements[name]}
              onChange={(isAgreed) => setAgreement(name, isAgreed)}
            />
            <Button
              label={t('setup.read')}
              accessibilityLabel={t('setup.readDocument', {
                title: t(`policies.${document}.title`),
              })}
              variant="text"
              size="small"
              onPress={() => navigation.navigate('Policy', { document })}
            />
          </View>
        ))}
        <Caption>{t('setup.consentDetails')}</Caption>
      </View>
      <View style={styles.exits}>
        {(['haveAccount', 'decline'] as const).map((exit) => (
          <Button
            key={exit}
            label={t(`setup.${exit}`)}
            variant="text"
            size="small"
            isDisabled={removeAccount.isPending}
            onPress={() => removeAccount.run(t(`setup.${exit}Message`))}
          />
        ))}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  personalSpace: { flexDirection: 'row', gap: SPACING.md },
  personalSpaceTexts: { flex: 1, gap: SPACING.xs },
  agreements: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  exits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
