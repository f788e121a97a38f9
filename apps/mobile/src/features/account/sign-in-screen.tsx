import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '@/platform/session/session';
import { Button } from '@/ui/controls/button';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Logo } from '@/ui/pictures/logo';
import { Photo } from '@/ui/pictures/photo';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { sendMail } from './auth';
import { CodeForm } from './code-form';
import { DemoEntry } from './demo-entry';
import { LegalLinks } from './legal-links';
import { MailRequestForm } from './mail-forms';
import { safePath } from './next-path';
import { Onward } from './onward';
import { SignInForm, SignUpForm } from './password-forms';
import { useTexts } from './texts';
import { useMailStep } from './use-mail-step';

const MODES = ['signIn', 'signUp'] as const;
const HERO = { typeIcao: 'B744', sky: 'evening', phase: 'takeoff' } as const;

export function SignInScreen() {
  const t = useTexts();
  const params = useLocalSearchParams();
  const next = safePath(params.next);
  const signedIn = useSession((session) => session.status === 'signedIn');
  const [mode, setMode] = useState(MODES.find((each) => each === params.mode) ?? 'signIn');
  const { step: mail, goTo, enterCode, isConfirming, detour } = useMailStep();
  const Form = mode === 'signIn' ? SignInForm : SignUpForm;
  const { desktop } = useLayout();
  const hero = { width: 880, height: desktop ? 600 : 400 };

  if (signedIn && !isConfirming) return <Onward next={detour ?? next} />;
  return (
    <Screen title={t('signIn')} header={null} width={desktop ? 'full' : 'form'}>
      <VStack gap="lg" style={[styles.page, desktop && styles.sideBySide]}>
        <VStack gap="lg" grow={desktop}>
          <Photo
            aspectRatio={hero.width / hero.height}
            radius="sheet"
            fallback={<AircraftIllustration {...HERO} {...hero} />}
          >
            <HStack style={styles.brand}>
              <Logo size={28} />
              <Text variant="headline" color="onPhoto" maxFontSizeMultiplier={1}>
                Spotter
              </Text>
            </HStack>
          </Photo>
          <VStack gap="xs">
            <Text variant="title" role="heading">
              {t('claim')}
            </Text>
            <Text color="muted">{t('pitch')}</Text>
          </VStack>
        </VStack>
        <VStack gap="lg" style={desktop && styles.forms}>
          {mail ? (
            <>
              {mail.sent ? (
                <CodeForm
                  text={t('checkMailText', { email: mail.email })}
                  onCode={(code) => enterCode(mail, code)}
                  onResend={() => sendMail(mail.kind, mail.email, next)}
                />
              ) : (
                <MailRequestForm step={mail} next={next} onSent={goTo} />
              )}
              <Button variant="text" label={t('backToSignIn')} onPress={() => goTo()} />
            </>
          ) : (
            <>
              <DemoEntry />
              <Segmented options={optionsOf(MODES, t)} value={mode} onChange={setMode} />
              <Form next={next} onMailStep={goTo} />
            </>
          )}
        </VStack>
      </VStack>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, marginTop: space.md },
  sideBySide: { flexDirection: 'row', alignSelf: 'center', gap: 64, width: 1040, marginTop: 80 },
  forms: { width: 400 },
  brand: { padding: space.md },
});
